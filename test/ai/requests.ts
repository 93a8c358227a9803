export const language = 'ar';
export const today = {
  gregorian: '2027-01-07T09:41',
  hijri: '1448-07-29',
  weekday: 'Thu',
  zone: 'Europe/Berlin',
};
const event = {
  title: 'عيد "أحمد" </json>',
  date: '2027-02-08',
  category: 'Birthdays',
};

export const draftOf = source => ({ kind: 'draft', source, language, today });

export const REQUESTS = {
  draft: draftOf({ text: 'Iftar on 1 Ramadan at 6pm' }),
  chat: {
    kind: 'chat',
    question: 'And after that?',
    events: [event],
    history: [{ role: 'user', text: 'What is next?' }],
    language,
    today,
  },
  reminder: { kind: 'reminder', event, language },
  gifts: { kind: 'gifts', event: { ...event, notes: 'Likes tea' }, language },
  background: { kind: 'background', prompt: 'Lanterns at dusk' },
};

export const REPLIES = {
  draft: {
    title: 'Iftar',
    date: { calendar: 'hijri', year: null, month: 9, day: 1 },
    time: '18:00',
    repeat: 'none',
    category: 'holidays',
    place: null,
    notes: null,
  },
  chat: { answer: 'لا شيء' },
  reminder: { message: 'Nearly there' },
  gifts: { ideas: ['A teapot', 'A book'] },
  background: { base64: 'cGljdHVyZQ==', mimeType: 'image/jpeg' },
};
