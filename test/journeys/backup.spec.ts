import { readFileSync } from 'node:fs';
import { expect, type Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { aBackup } from '../backup/zips';
import { aChecklistItem, anEvent, aReminder } from '../support/records';
import { test } from './support/test';

const FIXTURE = readFileSync('test/fixtures/backup-v1.zip');
const PHOTO = [...unzipSync(FIXTURE)['images/istanbul.jpg']];
const PHOTO_PATH = '/documents/images/trip.jpg';

const trip = anEvent({
  title: 'Trip',
  backgroundUri: 'trip.jpg',
  reminders: [aReminder()],
  checklist: [aChecklistItem({ text: 'Passport', done: true })],
});

const storePhoto = (page: Page) =>
  page.evaluate(
    ({ path, bytes }) =>
      window.dev.services.files.putBytes(path, new Uint8Array(bytes)),
    { path: PHOTO_PATH, bytes: PHOTO },
  );

async function download(page: Page, testID: string) {
  const started = page.waitForEvent('download');
  await page.getByTestId(testID).click();
  return readFileSync(await (await started).path());
}

async function pick(page: Page, zip: Uint8Array) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('backup-import').click();
  await (
    await chooser
  ).setFiles({
    name: 'نسخة (1).zip',
    mimeType: 'application/zip',
    buffer: Buffer.from(zip),
  });
}

const linesOf = (page: Page, testID: string) =>
  page.getByTestId(testID).getByRole('listitem');

test('after export, delete-all and import, events, checklists and photos return', async ({
  app,
  page,
}) => {
  const events = [trip, anEvent()];
  await app.open({ events });
  await storePhoto(page);
  await page.getByTestId('tab-settings').click();
  await expect(page.getByTestId('backup-export')).toContainText('Never');
  const zip = await download(page, 'backup-export');
  await expect(page.getByTestId('backup-export')).toContainText('Today');

  await page.getByTestId('delete-all').click();
  await page.getByTestId('dialog-confirm').click();
  const next = page.getByTestId('onboarding-next');
  await next.waitFor();
  while (await next.isVisible()) {
    await next.click();
    await app.settle();
  }
  await expect(page.getByText('No events yet')).toBeVisible();

  await pick(page, zip);
  await expect(linesOf(page, 'import-contents')).toHaveText([
    'Events2',
    'Reminders1',
    'Photos1',
    'Categories7',
  ]);
  await page.getByTestId('import-replace').click();
  await expect(linesOf(page, 'import-summary')).toHaveText([
    'Added2',
    'Updated0',
    'Kept0',
  ]);

  await app.restart();
  expect((await app.state()).events).toEqual(events);
  expect(await app.scheduled()).toMatchObject([{ eventId: trip.id }]);
  expect(
    await page.evaluate(
      path => [...window.dev.services.files.getBytes(path)],
      PHOTO_PATH,
    ),
  ).toEqual(PHOTO);
  await app.openEvent(trip.id);
  await expect(page.getByRole('checkbox', { name: 'Passport' })).toBeChecked();
});

test('a merge keeps the later of each event, and says what it did', async ({
  app,
  page,
}) => {
  const [moved, kept] = [anEvent(), anEvent({ title: 'Dentist' })];
  await app.open({ events: [moved, kept] });
  await pick(
    page,
    aBackup({
      events: [
        { ...moved, title: 'Resit', updatedAt: '2027-01-08T00:00:00Z' },
        { ...kept, title: 'Doctor', updatedAt: '2027-01-01T00:00:00Z' },
        { ...trip, addToDeviceCalendar: true },
      ],
    }),
  );
  await page.getByTestId('import-merge').click();

  await expect(linesOf(page, 'import-summary')).toHaveText([
    'Added1',
    'Updated1',
    'Kept1',
    'Photos missing from the file1',
    '“Add to phone calendar” turned off1',
  ]);
  await app.restart();
  expect((await app.state()).events.map(({ title }) => title)).toEqual([
    'Resit',
    'Dentist',
    'Trip',
  ]);
});

test('a replace brings the backup’s language, and reports in it', async ({
  app,
  page,
}) => {
  await app.open();
  await pick(page, aBackup({ preferences: { language: 'ar' } }));
  await page.getByTestId('import-replace').click();
  await expect(linesOf(page, 'import-summary').first()).toContainText('٠');
});

test('a corrupt or invalid file is refused by name, and changes nothing', async ({
  app,
  page,
}) => {
  const dialog = page.getByRole('alertdialog', {
    name: 'Nothing was imported',
  });
  await app.open({ events: [trip] });

  await pick(page, FIXTURE.subarray(0, 2000));
  await expect(dialog).toContainText('damaged, cut off or not a zip file');
  await page.getByTestId('dialog-confirm').click();

  await pick(
    page,
    aBackup({ events: [anEvent({ startAt: '2027-02-30T09:00' })] }),
  );
  await expect(dialog).toContainText(/doesn’t exist.*2027-02-30/);
  await page.getByTestId('dialog-confirm').click();

  await pick(page, FIXTURE);
  await page.getByTestId('dialog-cancel').click();
  await app.restart();
  expect((await app.state()).events).toEqual([trip]);
});

test('delete-all can be cancelled, offers an export, and then leaves nothing', async ({
  app,
  page,
}) => {
  await app.open({ events: [trip], settings: { aiConsent: true } });
  await storePhoto(page);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('delete-all').click();
  await page.getByTestId('dialog-cancel').click();

  await page.getByTestId('delete-all').click();
  const zip = await download(page, 'export-first');
  expect([...unzipSync(zip)['images/trip.jpg']]).toEqual(PHOTO);
  expect((await app.state()).events).toEqual([trip]);

  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('onboarding-next')).toBeVisible();
  await app.restart();
  expect(await app.state()).toMatchObject({
    events: [],
    settings: { onboarded: false, aiConsent: false },
  });
  expect(await app.scheduled()).toEqual([]);
  expect(await page.evaluate(() => window.dev.services.files.paths())).toEqual(
    [],
  );
});
