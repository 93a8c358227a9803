import { expect } from '@playwright/test';
import { anEvent, NOW } from '../support/records';
import { test } from './support/test';

const panelOf = page =>
  page.getByRole('complementary', { name: 'Stand-in phone' });

test.use({ viewport: { width: 1280, height: 900 } });

test('the preview starts empty, on the browser’s clock', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(NOW);
  await page.goto('/');
  await expect(page.getByTestId('onboarding-next')).toBeVisible();
  await expect(panelOf(page)).toContainText('2027-01-07 12:00');
  expect((await app.state()).events).toEqual([]);
  expect(await app.scheduled()).toEqual([]);
});

test('a narrow window shows the app alone, and loses nothing typed', async ({
  app,
  page,
}) => {
  await app.open({ events: [anEvent()] });
  await page.getByTestId('search').fill('Exa');
  await page.setViewportSize({ width: 820, height: 900 });
  await expect(panelOf(page)).toBeHidden();
  await expect(page.getByTestId('search')).toHaveValue('Exa');
});

test('the panel moves the clock and the zone, and a restart keeps both', async ({
  app,
  page,
}) => {
  const row = page.getByTestId('event-row');
  await app.open({ events: [anEvent()] });
  await expect(row).toContainText('3d 2h 0m');

  await panelOf(page).getByRole('button', { name: '+1 h' }).click();
  await expect(row).toContainText('3d 1h 0m');
  await panelOf(page).getByLabel('Zone').selectOption('Asia/Tokyo');
  await expect(row).toContainText('2d 16h 0m');
  await panelOf(page).getByLabel('Moment to jump to').fill('2027-01-09T13:30');
  await panelOf(page)
    .getByRole('button', { name: 'Jump', exact: true })
    .click();
  await expect(row).toContainText('1d 0h 30m');

  await app.restart();
  await expect(row).toContainText('1d 0h 30m');
});

test('the samples and 10,000 events outlive a restart', async ({
  app,
  page,
}) => {
  test.slow();
  const held = () =>
    page.evaluate(() => ({
      events: window.dev.store.getState().events.length,
      photos: window.dev.services.files.paths('/documents/images').length,
    }));
  await app.open();
  await panelOf(page).getByRole('button', { name: 'Load samples' }).click();
  await expect.poll(held).toEqual({ events: 7, photos: 2 });
  await panelOf(page).getByRole('button', { name: 'Load 10,000' }).click();
  await expect.poll(held).toEqual({ events: 10_000, photos: 2 });

  await app.restart();
  await expect(page.getByTestId('event-row').first()).toBeVisible();
  expect(await held()).toEqual({ events: 10_000, photos: 2 });
});
