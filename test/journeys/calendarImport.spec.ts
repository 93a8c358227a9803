import { expect, type Page } from '@playwright/test';
import { LIMITS } from '../../libs/common/limits';
import { sampleFile, vCalendar, vCard, vEvent } from '../support/calendarFiles';
import { anEvent } from '../support/records';
import { test } from './support/test';

async function choose(page: Page, testId: string, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(testId).click();
  await (
    await chooser
  ).setFiles({
    name: 'export',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}

async function openFile(page: Page, content: string | Buffer) {
  await page.getByTestId('tab-settings').click();
  await choose(page, 'calendar-import', content);
}

test('a calendar is previewed and added, and a second time adds nothing', async ({
  app,
  page,
}) => {
  await app.open({ zone: 'Europe/Berlin' });
  await openFile(page, sampleFile('google.ics'));

  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expect(page.getByRole('checkbox', { name: 'Book club' })).toContainText(
    'no such repeat',
  );
  await expect(page.getByRole('checkbox', { name: 'Flight' })).toContainText(
    '14 Jun 2027, 07:30',
  );
  await expect(page.getByTestId('import-skipped')).toContainText(
    /Dentist.*Cancelled/,
  );
  expect((await app.state()).events).toEqual([]);

  await page.getByTestId('import-confirm').click();
  await expect(page.getByText('3 events added')).toBeVisible();
  await expect(
    page.getByTestId('event-row').filter({ hasText: 'Flight to İstanbul' }),
  ).toBeVisible();
  expect((await app.scheduled())[0].fireAt).toBe(
    Date.parse('2027-06-14T02:30Z'),
  );

  await app.restart();
  await openFile(page, sampleFile('google.ics'));
  await expect(page.getByText('Nothing new to add')).toBeVisible();
  await expect(page.getByText('Already added')).toHaveCount(3);
  expect((await app.state()).events).toHaveLength(3);
});

test('birthdays come from contacts, with an age only where the year is known', async ({
  app,
  page,
}) => {
  await app.open();
  await openFile(page, sampleFile('android.vcf'));
  await expect(page.getByRole('checkbox', { name: 'Ada' })).toContainText(
    '17 May, Yearly',
  );
  await expect(page.getByTestId('import-skipped')).toContainText(
    /Plumber.*No birthday/,
  );
  await page.getByTestId('import-confirm').click();

  const rows = page.getByTestId('event-row');
  await expect(rows.filter({ hasText: 'أحمد بن عبد الرحمن' })).toContainText(
    'Turns 30',
  );
  await expect(rows.filter({ hasText: 'Ada Okafor' })).not.toContainText(
    'Turns',
  );
});

test('only what is ticked is added', async ({ app, page }) => {
  const starts = {
    Past: '20200101',
    Trip: '20270601',
    Exam: '20270701',
    Typo: '20270230',
  };
  await app.open();
  await openFile(
    page,
    vCalendar(
      ...Object.entries(starts).map(([title, date]) =>
        vEvent(`SUMMARY:${title}`, `DTSTART:${date}`),
      ),
    ),
  );
  await expect(
    page.getByText('The date 2027-02-30 doesn’t exist'),
  ).toBeVisible();

  await page.getByRole('button', { name: 'None', exact: true }).click();
  await expect(page.getByTestId('import-confirm')).toBeDisabled();
  await page.getByRole('button', { name: 'Upcoming' }).click();
  await page.getByRole('checkbox', { name: 'Exam' }).click();
  await page.getByRole('button', { name: 'Add 1 event' }).click();
  expect((await app.state()).events).toMatchObject([{ title: 'Trip' }]);
});

test('a wrong file is refused, and another can be chosen', async ({
  app,
  page,
}) => {
  await app.open();
  await openFile(page, 'Name,Birthday\nSam,1990-05-17');
  await expect(
    page.getByText('No events or contacts were found'),
  ).toBeVisible();

  await choose(page, 'import-another', sampleFile('outlook.vcf'));
  await expect(
    page.getByRole('checkbox', { name: 'Jürgen Müller' }),
  ).toBeChecked();
  await page.getByTestId('back').click();
  await expect(page.getByTestId('calendar-import')).toBeVisible();
  expect((await app.state()).events).toEqual([]);
});

test('a long preview draws few rows, and the limit on events is named', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent()] });
  const cards = Array.from({ length: LIMITS.events }, (_, i) =>
    vCard(`FN:Friend ${i}`, 'BDAY:--0517'),
  );
  await openFile(page, cards.join('\n'));
  await expect(page.getByText('To add · 10,000 of 10,000')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(60);

  await page.getByTestId('import-confirm').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'up to 10,000 events',
  );
  expect((await app.state()).events).toHaveLength(1);

  await page.getByTestId('dialog-confirm').click();
  await page.getByRole('checkbox', { name: 'Friend 0' }).click();
  await page.getByTestId('import-confirm').click();
  await expect(page.getByText('9999 events added')).toBeVisible();
  await expect(page.getByTestId('event-row').nth(1)).toBeVisible();
  expect(await page.getByTestId('event-row').count()).toBeLessThan(60);
});
