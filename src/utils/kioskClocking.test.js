import { createTapFields, findRepeatedTap, getClockState } from './kioskClocking';

const getInstant = (time) => `2027-07-09T${time}.000Z`;
const getMs = (time) => Date.parse(getInstant(time));

function createClockIn(time, answer) {
  const instant = getInstant(time);
  return {
    answer,
    payload: { id: time, kind: 'clock', user_id: 'zoe', clock_in: instant, updated_at: instant },
  };
}

function createClockOutFields(serverClockIn, records, time) {
  return createTapFields(
    'clockOut',
    'zoe',
    getClockState('zoe', serverClockIn, records),
    getMs(time),
  );
}

describe('a clock-out names no entry, so that the server finds the open one', () => {
  test('when the clock-in has reached the server', () => {
    const records = [createClockIn('08:00:00', { outcome: 'applied' })];

    expect(createClockOutFields(null, records, '16:00:00')).not.toHaveProperty('id');
  });

  test('when the unsent clock-in may conflict with an earlier one', () => {
    const records = [createClockIn('09:00:00')];

    expect(createClockOutFields(getInstant('08:00:00'), records, '16:00:00')).not.toHaveProperty(
      'id',
    );
  });

  test('when it corrects the scan of a moment ago', () => {
    expect(createClockOutFields(null, [createClockIn('16:00:00')], '16:00:03')).not.toHaveProperty(
      'id',
    );
  });
});

describe('findRepeatedTap', () => {
  const state = { clockIn: getInstant('18:00:00') };

  test.each([
    ['18:00:59', { action: 'clockIn', time: state.clockIn }],
    ['18:01:00', null],
  ])('after a scan at 18:00:00, a scan at %s gives %p', (time, expected) => {
    expect(findRepeatedTap('zoe', state, [createClockIn('18:00:00')], getMs(time))).toEqual(
      expected,
    );
  });

  test('a clock-in on another device counts too', () => {
    expect(findRepeatedTap('zoe', state, [], getMs('18:00:30'))).not.toBeNull();
  });

  test('a refused clock-in is not followed by a clock-out', () => {
    const records = [createClockIn('20:00:00', { outcome: 'conflict' })];

    expect(findRepeatedTap('zoe', state, records, getMs('20:00:07'))).toEqual({
      action: 'clockIn',
      time: state.clockIn,
    });
  });
});
