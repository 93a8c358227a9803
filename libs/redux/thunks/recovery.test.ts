import { anEvent, anId } from '../../../test/support/records';
import { createTestServices } from '../../../test/support/services';
import { createTestStore } from '../../../test/support/store';
import { eventLink } from '../../core/events/link';
import { startFresh } from './recovery';

test.each([
  ['a cut-off manifest', storage => storage.set('state', '{"v')],
  ['a newer version', storage => storage.set('state', '{"version":99}')],
  [
    'a lost manifest and an unreadable value',
    async storage => {
      await storage.remove(['state']);
      await storage.set('state/999', 'x'.repeat(3e6));
    },
  ],
])(
  'a fresh start after %s removes this phone’s calendar entries alone',
  async (_, harm) => {
    const services = createTestServices();
    const { calendar, storage } = services;
    calendar.set({ permission: 'granted' });
    await createTestStore({
      services,
      events: [anEvent({ addToDeviceCalendar: true })],
    });
    const [entry] = calendar.entries();
    await calendar.create({
      ...entry,
      title: 'Another phone’s',
      notes: eventLink(anId()),
    });
    await harm(storage);

    const { store, settle } = await createTestStore({ services });
    expect(await store.dispatch(startFresh())).toBe(true);
    await settle();
    expect(calendar.entries()).toMatchObject([{ title: 'Another phone’s' }]);
    expect(store.getState().calendarLinks.byEvent).toEqual({});
  },
);
