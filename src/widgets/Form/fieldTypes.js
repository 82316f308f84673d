import { Platform } from 'react-native';

import { isDate, isTime } from '../../../domain/index.js';
import { ChipsInput, SegmentedInput, SelectInput, SwitchInput } from './ChoiceInputs.js';
import { DateInput, TimeInput } from './DateTimeInputs.js';
import { ListInput } from './ListInput.js';
import { PasswordInput, PlainInput } from './TextInputs.js';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
// iOS has no numeric keypad with a minus sign.
const SIGNED_KEYBOARD = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

const parseInteger = text => (/^-?\d+$/.test(text.trim()) ? Number(text) : null);
const parseDecimal = text =>
  /^-?\d*[.,]?\d+$/.test(text.trim()) ? Number(text.replace(',', '.')) : null;
const parseDate = text => (isDate(text) ? text : null);
const parseTime = text => (isTime(text) ? text : null);
const removeBlankItems = items => items.filter(item => item.trim() !== '');
const parseTimes = items =>
  removeBlankItems(items).every(isTime) ? removeBlankItems(items) : null;

/**
 * Each field `type`: its Input with fixed `props`, the `emptyValue` ('' by default), and the
 * conversions from a record's value (`format`) and to the request's (`parse`, null if invalid).
 */
const FIELD_TYPES = {
  text: { Input: PlainInput },
  multiline: { Input: PlainInput, props: { multiline: true } },
  email: { Input: PlainInput, props: { ...VERBATIM, keyboardType: 'email-address' } },
  url: { Input: PlainInput, props: { ...VERBATIM, keyboardType: 'url' } },
  phone: { Input: PlainInput, props: { keyboardType: 'phone-pad' } },
  password: { Input: PasswordInput, props: VERBATIM },
  integer: {
    Input: PlainInput,
    props: { keyboardType: 'number-pad' },
    format: String,
    parse: parseInteger,
  },
  decimal: {
    Input: PlainInput,
    props: { keyboardType: 'decimal-pad' },
    format: String,
    parse: parseDecimal,
  },
  signedDecimal: {
    Input: PlainInput,
    props: { keyboardType: SIGNED_KEYBOARD },
    format: String,
    parse: parseDecimal,
  },
  date: { Input: DateInput, parse: parseDate },
  time: { Input: TimeInput, parse: parseTime },
  select: { Input: SelectInput, emptyValue: null },
  multiSelect: { Input: SelectInput, props: { isMultiple: true }, emptyValue: [] },
  segmented: { Input: SegmentedInput, emptyValue: null },
  chips: { Input: ChipsInput, emptyValue: [] },
  switch: { Input: SwitchInput, emptyValue: false, hasOwnLabel: true },
  textList: {
    Input: ListInput,
    props: { ItemInput: PlainInput },
    emptyValue: [],
    parse: removeBlankItems,
  },
  timeList: {
    Input: ListInput,
    props: { ItemInput: TimeInput },
    emptyValue: [],
    parse: parseTimes,
  },
};

/** A field's description over its type's defaults, so a field can bring its own `Input`. */
export const resolveField = field => ({
  emptyValue: '',
  ...FIELD_TYPES[field.type ?? 'text'],
  ...field,
});
