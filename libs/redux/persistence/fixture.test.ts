import { createStorageStandIn } from '../../../dev/standIns/storage';
import version1 from '../../../test/fixtures/stored-state-v1.json';
import { loadBareStore } from '../../../test/storage/bareStore';

// Phones hold data like this fixture. If this fails, add a migration and leave the fixture be.
test('what version 1 stored opens whole', async () => {
  const storage = createStorageStandIn();
  await storage.setMany(Object.entries(version1));
  const app = await loadBareStore(storage);

  expect(await app.flush()).toBe(true);
  expect(app.getState()).toMatchObject({
    events: [
      {
        title: 'Physics exam',
        startAt: '2027-01-10T14:00',
        notes: 'Bring a pencil.\n“Café” afterwards 🌙',
        backgroundUri: 'hall.jpg',
        deviceCalendarEventId: '41',
        pinned: true,
        reminders: [{ offsetValue: 5, message: 'Leave now' }],
        checklist: [{ text: 'Revise', done: true }, { done: false }],
      },
      {
        title: 'رمضان',
        hijriDate: { y: 1448, m: 9, d: 1 },
        repeat: 'yearly',
        reminders: [{ offsetUnit: 'days', timeOfDay: '09:00' }],
      },
    ],
    categories: expect.arrayContaining([
      expect.objectContaining({ name: 'Family' }),
    ]),
    settings: {
      onboarded: true,
      language: 'ar',
      hijriShift: 1,
      aiConsent: true,
    },
    progress: { achievements: [{ key: 'firstEvent' }], streak: { days: 3 } },
    alarms: { permissionAsked: true, snoozes: [{ fireAt: 1799589900000 }] },
    calendarLinks: {
      byEvent: { [app.getState().events[0].id]: { entryId: '41' } },
    },
    assistant: { usage: { count: 4 }, chat: [{ text: 'What is next?' }] },
    setAside: [{ value: { title: 'No date' } }],
  });
});
