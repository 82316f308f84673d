// redux-persist and the listener middleware catch errors and only log them.
let loggedErrors;

beforeEach(() => {
  loggedErrors = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...values) => loggedErrors.push(values.join(' ')));
});

afterEach(() => expect(loggedErrors).toEqual([]));
