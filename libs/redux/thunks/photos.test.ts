import { storageWith } from '../../../test/storage/bareStore';
import { anEvent } from '../../../test/support/records';
import { createTestServices } from '../../../test/support/services';
import { createTestStore } from '../../../test/support/store';
import { changeEvent, deleteEvent } from './events';
import {
  holdPhotos,
  photoDir,
  photoPath,
  pickPhoto,
  releasePhotos,
} from './photos';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const BYTES = Uint8Array.of(1, 2, 3);

async function photosLeft({ services: { files }, settle }) {
  await settle();
  return (await files.list(photoDir(files))).sort();
}

/** An app that starts with a.jpg and b.jpg on its disk. */
async function appWith(events, harm = () => {}) {
  const services = {
    ...createTestServices(),
    storage: await storageWith({ events }),
  };
  for (const name of ['a.jpg', 'b.jpg']) {
    await services.files.putBytes(photoPath(services.files, name), BYTES);
  }
  harm(services);
  return createTestStore({ services });
}

describe('picking', () => {
  test('stores a scaled copy, leaves no temporary file, and holds it until released', async () => {
    const app = await createTestStore();
    const { images, files } = app.services;
    const shrink = jest.spyOn(images, 'shrink');
    images.willPick(BYTES);
    const { name } = await app.store.dispatch(pickPhoto('gallery'));

    expect(shrink).toHaveBeenCalledWith(expect.any(String), 1600);
    expect(await photosLeft(app)).toEqual([name]);
    expect(files.paths()).toEqual([photoPath(files, name)]);
    app.store.dispatch(releasePhotos([name]));
    expect(await photosLeft(app)).toEqual([]);
  });

  test('passes on a cancellation and a refusal', async () => {
    const { store, services } = await createTestStore();
    expect(await store.dispatch(pickPhoto('gallery'))).toEqual({
      status: 'cancelled',
    });
    services.images.allowed.set(false);
    expect(await store.dispatch(pickPhoto('camera'))).toEqual({
      status: 'denied',
    });
  });

  test('leaves nothing behind when it fails', async () => {
    const { store, services } = await createTestStore();
    services.images.willPick(BYTES);
    jest.spyOn(services.files, 'move').mockRejectedValue(new Error('ENOSPC'));
    expect(await store.dispatch(pickPhoto('gallery'))).toEqual({
      status: 'failed',
    });
    expect([services.files.paths(), store.getState().heldPhotos]).toEqual([
      [],
      [],
    ]);
  });
});

describe('a photo', () => {
  const event = anEvent({ backgroundUri: 'a.jpg' });

  test('goes with the last event that uses it', async () => {
    const duplicate = anEvent({ backgroundUri: 'a.jpg' });
    const app = await appWith([event, duplicate]);
    await app.store.dispatch(deleteEvent(event.id));
    expect(await photosLeft(app)).toEqual(['a.jpg']);
    await app.store.dispatch(
      changeEvent(duplicate.id, () => ({ backgroundUri: null })),
    );
    expect(await photosLeft(app)).toEqual([]);
  });

  test('stays until the deletion of its event is stored', async () => {
    const app = await appWith([event]);
    app.services.storage.failWrites();
    await app.store.dispatch(deleteEvent(event.id));
    expect(await photosLeft(app)).toEqual(['a.jpg']);
    app.services.storage.mend();
    await jest.advanceTimersByTimeAsync(2000);
    expect(await photosLeft(app)).toEqual([]);
  });

  test('stays for a record that was set aside', async () => {
    const app = await appWith([{ ...event, title: '' }]);
    expect(await photosLeft(app)).toEqual(['a.jpg']);
  });

  test('stays after a failed load', async () => {
    const app = await appWith([], ({ storage }) => storage.failReads());
    expect(await photosLeft(app)).toEqual(['a.jpg', 'b.jpg']);
  });

  test('stays until each of its holds is released', async () => {
    const app = await appWith([event]);
    app.store.dispatch(holdPhotos(['a.jpg']));
    app.store.dispatch(holdPhotos(['a.jpg']));
    await app.store.dispatch(deleteEvent(event.id));
    app.store.dispatch(releasePhotos(['a.jpg']));
    expect(await photosLeft(app)).toEqual(['a.jpg']);
    app.store.dispatch(releasePhotos(['a.jpg']));
    expect(await photosLeft(app)).toEqual([]);
  });

  test('stays when it is claimed in the middle of a sweep', async () => {
    const other = anEvent({ backgroundUri: 'b.jpg' });
    const app = await appWith([event, other]);
    app.services.files.intercept(
      call => call === 'remove' && app.store.dispatch(holdPhotos(['b.jpg'])),
    );
    await app.store.dispatch(deleteEvent(event.id));
    await app.store.dispatch(deleteEvent(other.id));
    expect(await photosLeft(app)).toEqual(['b.jpg']);
  });
});
