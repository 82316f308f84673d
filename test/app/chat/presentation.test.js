import { buildRows } from '../../../src/pages/chat/conversation/rows.js';
import { getExcerpt } from '../../../src/pages/chat/excerpt.js';
import {
  applyTouchMove,
  INITIAL_ZOOM,
  measureTouches,
} from '../../../src/pages/chat/messages/zoom.js';

describe('buildRows', () => {
  const listRowField = (field, messages, options) =>
    buildRows(
      messages.map((fields, index) => ({ seq: index + 1, senderId: 'ana', ...fields })),
      { userId: 'ben', timezone: 'Europe/London', ...options }
    ).map(row => row[field]);
  const createMessage = (time, fields) => ({ sentAt: `2027-10-04T${time}:00.000Z`, ...fields });

  test("a day starts at the facility's midnight", () => {
    const messages = ['22:00', '22:59', '23:00'].map(time => createMessage(time));
    expect(listRowField('dividerDate', messages)).toEqual(['2027-10-04', null, '2027-10-05']);
  });

  test("yesterday's unsent message does not start a day below today's", () => {
    const messages = [createMessage('23:30'), createMessage('10:00', { seq: undefined })];
    expect(listRowField('dividerDate', messages)).toEqual(['2027-10-05', null]);
  });

  test('a new message leaves the earlier rows identical', () => {
    const messages = ['10:00', '10:01'].map(time => createMessage(time, { senderId: 'ana' }));
    const options = { timezone: 'Europe/London' };
    const [firstRow] = buildRows(messages.slice(0, 1), options);
    expect(buildRows(messages, options)[0]).toBe(firstRow);
  });

  test("a colleague's name starts each run of their messages", () => {
    const messages = [
      createMessage('10:00'),
      createMessage('10:01'),
      createMessage('10:02', { senderId: 'ben' }),
      createMessage('10:03'),
      createMessage('11:00'),
    ];
    expect(listRowField('showsSender', messages)).toEqual([true, false, false, true, true]);
  });
});

test('an excerpt of a long message shows the matching word', () => {
  const text = `${'filler '.repeat(60)}called Dr Müller today`;
  expect(getExcerpt(text, 'muller')).toBe('…filler filler called Dr Müller today');
});

describe('photo zoom', () => {
  const measureFingers = positions => measureTouches(positions.map(pageX => ({ pageX, pageY: 0 })));
  const moveFingers = (zoom, from, to) =>
    applyTouchMove(zoom, measureFingers(from), measureFingers(to), { width: 400, height: 800 });

  test('a pinch scales by the change in distance', () => {
    expect(moveFingers(INITIAL_ZOOM, [150, 250], [100, 300]).scale).toBe(2);
  });

  test("a drag stops at the photo's edge", () => {
    expect(moveFingers({ scale: 2, x: 0, y: 0 }, [0], [390]).x).toBe(200);
  });

  test('lifting one finger does not move the photo', () => {
    const zoom = { scale: 2, x: 10, y: 0 };
    expect(moveFingers(zoom, [100, 300], [300])).toEqual(zoom);
  });
});
