import { today } from '../../test/ai/requests';
import { readSentence } from './aiSentence';

const on = (year, month, day, calendar = 'gregorian') => ({
  calendar,
  year,
  month,
  day,
});

it.each([
  [
    "Sam's wedding June 14 at 4pm",
    {
      title: "Sam's wedding",
      date: on(null, 6, 14),
      time: '16:00',
      category: 'weddings',
    },
  ],
  [
    'Exam on 3rd of March, 2028 at 09:15 at Hall B',
    { title: 'Exam', date: on(2028, 3, 3), time: '09:15', place: 'Hall B' },
  ],
  [
    'Eid on 1 Shawwal every year',
    {
      title: 'Eid',
      date: on(null, 10, 1, 'hijri'),
      time: null,
      repeat: 'yearly',
    },
  ],
  [
    'Lunch next Thursday at 12pm',
    { title: 'Lunch', date: on(2027, 1, 14), time: '12:00' },
  ],
  ['Flight in 4 weeks', { title: 'Flight', date: on(2027, 2, 4) }],
  ['Learn to sail', { title: 'Learn to sail', date: null }],
])('reads "%s"', (sentence, draft) => {
  expect(readSentence(sentence, today)).toMatchObject(draft);
});
