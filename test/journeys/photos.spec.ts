import { expect } from '@playwright/test';
import sharp from 'sharp';
import { anEvent } from '../support/records';
import { shown, tap } from './support/screen';
import { test } from './support/test';

const aPhoto = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#F00' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 0/1' } })
    .jpeg()
    .toBuffer();

async function choose(page, buffer) {
  await tap(page, 'event-edit', 'editor-background');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'photo-pick');
  await (
    await chooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function chooseAndLeave(page, buffer, ...way) {
  await choose(page, buffer);
  await expect(shown(page, 'photo-remove')).toBeVisible();
  await tap(page, 'background-done', ...way);
  await expect(shown(page, 'detail')).toBeVisible();
}

async function storedPhotos(app, page) {
  await app.settle();
  const photos = await page.evaluate(async () => {
    const { files } = window.dev.services;
    const dir = `${files.documentDir}/images`;
    const names = await files.list(dir);
    return Promise.all(
      names.map(name => files.read(`${dir}/${name}`, 'base64')),
    );
  });
  return Promise.all(
    photos.map(photo => sharp(Buffer.from(photo, 'base64')).metadata()),
  );
}

test.beforeEach(async ({ app, page }) => {
  await app.open({ events: [anEvent()] });
  await tap(page, 'event-row');
});

test('a photo is scaled down without its location, and stays while any event uses it', async ({
  app,
  page,
}) => {
  await chooseAndLeave(page, await aPhoto(3200, 1600), 'editor-save');
  const [photo] = await storedPhotos(app, page);
  expect([photo.width, photo.height, photo.exif]).toEqual([
    1600,
    800,
    undefined,
  ]);

  await tap(page, 'event-duplicate');
  await expect(page.getByText('This is the copy')).toBeVisible();
  await tap(page, 'event-delete', 'dialog-confirm');
  expect(await storedPhotos(app, page)).toHaveLength(1);
  await tap(page, 'event-row');
  await expect(shown(page, 'event-photo')).toBeVisible();
  await tap(page, 'event-delete', 'dialog-confirm');
  expect(await storedPhotos(app, page)).toEqual([]);
});

test('a cancelled edit keeps the old photo and drops the new', async ({
  app,
  page,
}) => {
  await chooseAndLeave(page, await aPhoto(300, 200), 'editor-save');
  await chooseAndLeave(
    page,
    await aPhoto(500, 200),
    'editor-cancel',
    'dialog-confirm',
  );
  expect(await storedPhotos(app, page)).toMatchObject([{ width: 300 }]);
});

test('a missing file falls back to the colour', async ({ app, page }) => {
  const event = anEvent({ title: 'Trip', backgroundUri: 'gone.jpg' });
  await page.evaluate(events => window.dev.seed({ events }), [event]);
  await app.openEvent(event.id);
  await expect(shown(page, 'detail')).toContainText('Trip');
  await expect(page.getByTestId('event-photo')).toHaveCount(0);
});

test('a file that is no photo, and a refusal, each say so', async ({
  page,
}) => {
  await choose(page, Buffer.from('not a photo'));
  await expect(page.getByRole('alert')).toContainText('couldn’t be used');
  await page.evaluate(() => window.dev.services.images.allowed.set(false));
  await tap(page, 'photo-pick');
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
});

test('the shared image is the card with its photo', async ({ page }) => {
  await chooseAndLeave(page, await aPhoto(300, 200), 'editor-save');
  const download = page.waitForEvent('download');
  await tap(page, 'event-share', 'share-confirm');
  const image = sharp(await (await download).path());
  const { dominant } = await image.stats();
  expect((await image.metadata()).format).toBe('png');
  expect(dominant.r).toBeGreaterThan(dominant.g + 50);
});
