import { woke } from '../actions';
import { progressSlice } from './progress';

const opened = (instant, zone = 'Europe/Berlin', inFront = true) =>
  woke({ now: Date.parse(instant), region: { zone }, inFront });

test.each([
  [
    'twice in a day',
    1,
    [opened('2027-01-07T00:01+01:00'), opened('2027-01-07T23:59+01:00')],
  ],
  [
    'across local midnight',
    2,
    [opened('2027-01-07T23:59+01:00'), opened('2027-01-08T00:01+01:00')],
  ],
  [
    'almost two days apart, over a clock change',
    2,
    [opened('2027-10-30T00:01+02:00'), opened('2027-10-31T23:59+01:00')],
  ],
  [
    'with a day missed',
    1,
    [
      opened('2027-01-06T12:00Z'),
      opened('2027-01-07T22:00Z'),
      opened('2027-01-09T00:00Z'),
    ],
  ],
  [
    'by a background task',
    1,
    [opened('2027-01-07T12:00Z'), opened('2027-01-08T12:00Z', 'UTC', false)],
  ],
  [
    'after flying west into yesterday',
    2,
    [
      opened('2027-01-07T01:00Z', 'Asia/Tokyo'),
      opened('2027-01-08T01:00Z', 'Asia/Tokyo'),
      opened('2027-01-08T09:00Z', 'Pacific/Honolulu'),
    ],
  ],
  [
    'after a wrong clock was put right',
    2,
    [
      opened('2037-01-01T12:00Z'),
      opened('2027-01-07T12:00Z'),
      opened('2027-01-08T12:00Z'),
    ],
  ],
])('waking %s makes a streak of %d', (_, days, actions) => {
  const { reducer, getInitialState } = progressSlice;
  expect(actions.reduce(reducer, getInitialState()).streak.days).toBe(days);
});
