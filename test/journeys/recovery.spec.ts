import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { anEvent } from '../support/records';
import { test } from './support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const stored = page => page.evaluate(() => window.dev.services.storage.dump());

/** Changes the stored value that holds `mark`, and starts the app again. */
async function restartWith(page, mark, change) {
  const values = Object.entries(await stored(page));
  const [key, value] = values.find(([, text]) => text.includes(mark));
  const put = text =>
    page.evaluate(
      entry => window.dev.services.storage.set(...entry),
      [key, text],
    );
  await put(change(value));
  await page.reload();
  return { key, undo: () => put(value) };
}

async function exported(page, control) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    control.click(),
  ]);
  return JSON.parse(await readFile(await download.path(), 'utf8'));
}

test('data that cannot be read is left alone, exported, and opened by a retry', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent({ title: 'Viva' })] });
  const { key, undo } = await restartWith(page, 'onboarded', text =>
    text.padEnd(3e6),
  );
  await expect(page.getByText('storage couldn’t be read')).toBeVisible();
  const bytes = await stored(page);

  await button(page, 'Try again').click();
  await expect(page.getByTestId('toast')).toContainText('That didn’t work');
  const raw = await exported(page, button(page, 'Export raw data'));
  expect(raw.unreadable).toEqual([key]);
  expect({ ...raw.values, [key]: bytes[key] }).toEqual(bytes);
  expect(await stored(page)).toEqual(bytes);

  await undo();
  await button(page, 'Try again').click();
  await expect(page.getByTestId('event-row')).toContainText('Viva');
});

test('data from a newer version is only dropped by a confirmed fresh start', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent({ title: 'Viva' })] });
  await restartWith(page, '"slices"', text =>
    JSON.stringify({ ...JSON.parse(text), version: 999 }),
  );
  await expect(page.getByText('newer version of Daymoon')).toBeVisible();
  const bytes = await stored(page);

  await button(page, 'Start fresh').click();
  await page.getByTestId('dialog-cancel').click();
  expect(await stored(page)).toEqual(bytes);

  await button(page, 'Start fresh').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('onboarding-next')).toBeVisible();
  expect(JSON.stringify(await stored(page))).not.toContain('Viva');
});

test('the rest of partly damaged data can be opened', async ({ app, page }) => {
  await app.open({ events: [anEvent({ title: 'Viva' })] });
  await restartWith(page, 'builtIn', text => text.slice(0, 40));
  await button(page, 'Open the rest').click();
  await expect(page.getByTestId('event-row')).toContainText('Viva');
  await expect(page.getByTestId('set-aside')).toBeVisible();
});

test('a slow load says so, and opens the app when it ends', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent({ title: 'Viva' })] });
  // Reads queue behind a write transaction for as long as it is kept busy.
  await page.addInitScript(() => {
    window.indexedDB.open('daymoon-storage').onsuccess = ({ target }) => {
      const values = target.result
        .transaction('values', 'readwrite')
        .objectStore('values');
      const keepBusy = () => {
        values.count().onsuccess = () => window.released || keepBusy();
      };
      keepBusy();
    };
  });
  await page.reload();
  await expect(page.getByText('Still opening your data')).toBeVisible({
    timeout: 20_000,
  });
  await page.evaluate(() => (window.released = true));
  await expect(page.getByTestId('event-row')).toContainText('Viva');
});

test('an invalid record is reported, and can be exported then or later', async ({
  app,
  page,
}) => {
  const bad = anEvent({ title: 'Trip', startAt: '2027-02-20T10:00' });
  await app.open({ events: [anEvent({ title: 'Viva' }), bad] });
  await restartWith(page, bad.startAt, text => text.replace('02-20', '02-30'));
  const banner = page.getByTestId('set-aside');
  await expect(banner).toContainText('1 damaged record was set aside');
  await expect(page.getByTestId('event-row')).toContainText('Viva');

  const records = [
    { source: 'events', value: { ...bad, startAt: '2027-02-30T10:00' } },
  ];
  expect(await exported(page, button(banner, 'Export'))).toEqual(records);
  await button(banner, 'Close').click();
  await app.restart();
  await expect(banner).toBeHidden();
  await page.getByTestId('tab-settings').click();
  expect(await exported(page, page.getByTestId('set-aside-export'))).toEqual(
    records,
  );
});

test('a failed save is shown, and a retry stores it', async ({ app, page }) => {
  await app.open({ events: [anEvent()] });
  await page.evaluate(() => window.dev.services.storage.failWrites());
  await page.getByTestId('event-add').click();
  await page.getByTestId('editor-title').fill('Viva');
  await page.getByTestId('editor-save').click();
  const banner = page.getByTestId('write-failed').filter({ visible: true });
  await expect(banner).toContainText('aren’t saved yet');

  // Storage is mended by the press itself, so that no timed retry comes first.
  await banner.evaluate(element =>
    element.addEventListener('pointerup', window.dev.services.storage.mend),
  );
  await button(banner, 'Try again').click();
  await expect(banner).toBeHidden();
  await page.reload();
  await expect(
    page.getByTestId('event-row').filter({ hasText: 'Viva' }),
  ).toBeVisible();
});
