import { anEvent, aReminder } from './records';
import { createTestStore } from './store';

test('tests run without the parts of Intl that Hermes lacks', () => {
  expect(Intl.RelativeTimeFormat).toBeUndefined();
  expect(Intl.Segmenter).toBeUndefined();
  expect(String(Intl.PluralRules)).not.toContain('[native code]');
});

test('a second store on the same services is a restart', async () => {
  const events = [anEvent({ reminders: [aReminder()] })];
  const { services } = await createTestStore({ events });
  const { store } = await createTestStore({ services });
  expect(store.getState().events).toEqual(events);
});
