import { v4 as uuid } from 'uuid';
import {
  BUILT_IN_CATEGORIES,
  type BuiltInCategoryKey,
} from '../../libs/common/models/category';
import type {
  CountdownEvent,
  EventRecord,
} from '../../libs/common/models/event';
import { DAY, type Day, gregorianToDay } from '../../libs/core/calendar/days';
import { dateToDay, dayToDate } from '../../libs/core/calendar/months';
import { dateText } from '../../libs/core/calendar/wallText';
import { type At, todayOf } from '../../libs/core/calendar/zone';
import { createEvent } from '../../libs/core/events/create';

interface Sample extends Partial<EventRecord> {
  title: string;
  category: BuiltInCategoryKey;
  day: Day;
  /** Without one, the event lasts all day. */
  time?: string;
  remind?: { days: number; message: string };
  /** The first is ticked. */
  tasks?: string[];
}

export interface ShowcasePhotos {
  dusk: string;
  dawn: string;
}

function samples(today: Day, photos: ShowcasePhotos): Sample[] {
  const ramadan = { y: dayToDate('hijri', today).y, m: 9, d: 1 };
  function yearsBefore(day: Day, years: number) {
    const { y, m, d } = dayToDate('gregorian', day);
    return gregorianToDay(y - years, m, d);
  }
  return [
    {
      title: 'Physics exam',
      category: 'exams',
      day: today + 3,
      time: '14:30',
      place: 'Hall B',
      remind: { days: 1, message: 'Go over the formula sheet' },
      tasks: ['Revise optics', 'Do last year’s paper', 'Pack a calculator'],
    },
    {
      title: 'Istanbul trip',
      category: 'trips',
      day: today + 12,
      time: '13:50',
      place: 'Terminal 2',
      notes:
        'Five nights near the old town. Take the ferry on the first evening.',
      backgroundUri: photos.dusk,
      remind: { days: 2, message: 'Check in online' },
      tasks: ['Renew passport', 'Book the airport bus', 'Change some money'],
    },
    {
      title: 'Mum’s birthday',
      category: 'birthdays',
      day: yearsBefore(today + 19, 60),
      repeat: 'yearly',
      remind: { days: 7, message: 'Order the flowers' },
    },
    {
      title: 'Ramadan',
      category: 'holidays',
      day: dateToDay('hijri', ramadan),
      calendar: 'hijri',
      hijriDate: ramadan,
      repeat: 'yearly',
      yearUnknown: true,
    },
    {
      title: 'Sam’s wedding',
      category: 'weddings',
      day: today + 158,
      time: '16:00',
      place: 'The Orchard',
      backgroundUri: photos.dawn,
    },
    {
      title: 'Dentist',
      category: 'appointments',
      day: today - 5,
      time: '09:00',
    },
    {
      title: 'Graduation',
      category: 'anniversaries',
      day: yearsBefore(today, 4),
      icon: 'ribbon',
    },
  ];
}

function toEvent(sample: Sample, createdAt: number) {
  const { category, day, time, remind, tasks = [], ...fields } = sample;
  const eventId = uuid();
  return createEvent(
    {
      id: eventId,
      startAt: `${dateText(day)}T${time ?? '00:00'}`,
      allDay: !time,
      categoryId: BUILT_IN_CATEGORIES[category].id,
      icon: BUILT_IN_CATEGORIES[category].icon,
      reminders: (remind ? [remind] : []).map(({ days, message }) => ({
        id: uuid(),
        eventId,
        offsetValue: days,
        offsetUnit: 'days',
        timeOfDay: time ? undefined : '09:00',
        message,
        scheduledNotificationId: null,
      })),
      checklist: tasks.map((text, position) => ({
        id: uuid(),
        eventId,
        text,
        done: position === 0,
        position,
      })),
      ...fields,
    },
    createdAt,
  );
}

/** A few events that one person might keep, made in the months before `at`. */
export const showcaseEvents = (
  at: At,
  photos: ShowcasePhotos,
): CountdownEvent[] =>
  samples(todayOf(at), photos).map((sample, index) =>
    toEvent(sample, at.now - (index + 1) * 17 * DAY),
  );
