import { aPhone } from '../../../test/backup/phone';
import { aBackup } from '../../../test/backup/zips';
import { aChecklistItem, anEvent, NOW } from '../../../test/support/records';
import { BUILT_IN_CATEGORIES } from '../../common/models/category';
import { deleteCategory } from './categories';
import { tickChecklistItem } from './events';

test('with the clock set back, deleting a category lets no older backup undo a tick', async () => {
  const categoryId = BUILT_IN_CATEGORIES.trips.id;
  const event = anEvent({ categoryId, checklist: [aChecklistItem()] });
  const { store, importFile } = await aPhone({
    events: [event],
    now: NOW - 60_000,
  });
  await store.dispatch(tickChecklistItem(event.checklist[0], true));
  await store.dispatch(deleteCategory(categoryId));

  await importFile(aBackup({ events: [event] }), 'merge');
  expect(store.getState().events).toMatchObject([
    { categoryId: null, checklist: [{ done: true }] },
  ]);
});
