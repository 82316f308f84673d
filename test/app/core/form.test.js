import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '../../../domain/index.js';
import { Form, Sheet } from '../../../src/widgets/index.js';
import { createMemoryServer, startApp } from '../support/app.js';
import { renderWidget } from '../support/render.js';

const renderForm = async (type, { onSubmit = jest.fn(), timezone = 'Europe/London' } = {}) => {
  const server = createMemoryServer();
  server.database.saveRecord('facilities', { ...server.facility, timezone });
  const app = await startApp(server);
  await app.signInAs(server.addUser('nurse'));
  renderWidget(
    <Sheet title="Form">
      <Form fields={[{ name: 'value', label: 'Value', type }]} onSubmit={onSubmit} />
    </Sheet>,
    app
  );
  return onSubmit;
};

const getInput = () => screen.getByLabelText('Value');
const typeText = text =>
  [...text].forEach(key => fireEvent.changeText(getInput(), getInput().props.value + key));
const pressSave = () => fireEvent.press(screen.getByRole('button', { name: 'Save' }));
const submitForm = () => act(async () => pressSave());

test.each([
  ['date', '01031938', '1938-03-01'],
  ['date', '1/3/1938', '1938-03-01'],
  ['date', '1.3.1938', '1938-03-01'],
  ['time', '730', '07:30'],
  ['time', '1:30', '01:30'],
  ['time', '19.00', '19:00'],
  ['decimal', '37,5', 37.5],
  ['integer', ' 12 ', 12],
])('a %s typed as "%s" is submitted as %s', async (type, text, expected) => {
  const onSubmit = await renderForm(type);
  typeText(text);
  await submitForm();
  expect(onSubmit.mock.calls[0][0]).toEqual({ value: expected });
});

test.each([
  ['date', '30022027', /date that exists/],
  ['date', '1/3/38', /four-digit year/],
  ['time', '2500', /00:00 to 23:59/],
  ['integer', '1,000', /whole number/],
  ['text', '   ', /needed/],
])('a %s typed as "%s" is refused with the cause', async (type, text, expectedMessage) => {
  const onSubmit = await renderForm(type);
  typeText(text);
  await submitForm();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a facility in the United States types the month first', async () => {
  await renderForm('date', { timezone: 'America/Chicago' });
  typeText('03011938');
  expect(screen.getByText('Tuesday 1 March 1938')).toBeOnTheScreen();
});

test('a double tap submits once', async () => {
  const onSubmit = await renderForm('text');
  typeText('a');
  await act(async () => {
    pressSave();
    pressSave();
  });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a failed save shows the cause and keeps the input', async () => {
  await renderForm('text', {
    onSubmit: () => Promise.reject(new ApiError(0, 'offline', 'No response')),
  });
  typeText('Oak');
  await submitForm();
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('Oak');
});
