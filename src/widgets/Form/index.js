export * from './ChoiceInputs.js';
export * from './DateTimeInputs.js';
export * from './Form.js';
