import { expect } from '@playwright/test';
import { startDevServer } from './support/devServer';
import { test } from './support/test';

let server: ReturnType<typeof startDevServer>;

test.use({ viewport: { width: 1280, height: 900 } });
test.afterEach(() => server.stop());

test('a cold dev server shows the app, and never reloads it', async ({
  page,
  baseURL,
}) => {
  test.slow();
  const port = Number(new URL(baseURL!).port) + 1000;
  server = startDevServer(port);
  const address = await server.address.catch(error => {
    test.skip(
      !process.env.CI && error.message.includes('Found another Vite'),
      'Vite allows a project one dev server, and yours is running.',
    );
    throw error;
  });
  expect(address).toBe(`http://127.0.0.1:${port}`);

  let loads = 0;
  page.on('domcontentloaded', () => loads++);
  await page.goto(address);
  await expect(page.getByTestId('onboarding-next')).toBeVisible({
    timeout: 120_000,
  });

  await page.getByRole('button', { name: 'Load samples' }).click();
  await expect(page.getByTestId('event-row').first()).toBeVisible();
  for (const id of [
    'tab-ai',
    'tab-stats',
    'tab-settings',
    'settings-language',
  ]) {
    await page.getByTestId(id).click();
  }
  await page.getByTestId('language-ar').click();
  await expect(page.locator('[lang=ar][dir=rtl]').first()).toBeVisible();

  expect(loads).toBe(1);
  expect(server.output()).not.toContain('optimized dependencies changed');
});
