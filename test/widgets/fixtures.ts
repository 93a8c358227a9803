import fc from 'fast-check';
import { DEFAULT_CATEGORIES } from '../../libs/common/models/category';
import { CALENDARS, REPEATS } from '../../libs/common/models/event';
import { DAY } from '../../libs/core/calendar/days';
import { dayToDate } from '../../libs/core/calendar/months';
import { startAtText } from '../../libs/core/calendar/wallText';
import { createLocale } from '../../libs/localization/locale';
import { makeWidgetData } from '../../libs/redux/selectors/widgets';
import { anEvent, NOW } from '../support/records';

/** The furthest apart, and those whose clocks change at midnight or by half an hour. */
export const ZONES = [
  'Europe/Berlin',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
  'America/Nuuk',
  'Australia/Lord_Howe',
];

const TODAY = Math.floor(NOW / DAY);

/** Any calendar and repeat, with many starts that tie or fall in a clock change. */
export const anyEvent = fc
  .record({
    inDays: fc.oneof(
      fc.integer({ min: -5, max: 420 }),
      fc.integer({ min: -9000, max: 9000 }),
    ),
    minute: fc.oneof(
      fc.constantFrom(0, 30, 135, 150, 1410),
      fc.integer({ min: 0, max: 1439 }),
    ),
    id: fc.noBias(fc.uuid()),
    allDay: fc.boolean(),
    calendar: fc.constantFrom(...CALENDARS),
    repeat: fc.constantFrom(...REPEATS),
  })
  .map(({ inDays, minute, ...schedule }) =>
    anEvent({
      ...schedule,
      title: `${schedule.calendar} ${schedule.repeat} ${inDays}`,
      startAt: startAtText(TODAY + inDays, minute),
      hijriDate:
        schedule.calendar === 'hijri'
          ? dayToDate('hijri', TODAY + inDays)
          : null,
    }),
  );

export const mixedEvents = (count: number, seed = 1) =>
  fc.sample(fc.noBias(anyEvent), { numRuns: count, seed });

const english = createLocale({ language: 'en', languageTags: ['en-GB'] });

export const dataOf = (events, { locale = english, ...at } = {}) =>
  makeWidgetData(
    { events, categories: DEFAULT_CATEGORIES, accent: 'teal', locale },
    { now: NOW, zone: 'UTC', ...at },
  );
