import { expect } from '@playwright/test';
import {
  aiCalls,
  button,
  openHub,
  replyWith,
  reviewSheet,
  send,
  SENTENCE,
  submit,
} from './support/ai';
import { test } from './support/test';

for (const outcome of ['invalid', 'refused', 'timeout'] as const) {
  test(`a draft that ends as ${outcome} opens a blank editor with the text in notes`, async ({
    app,
    page,
  }) => {
    await openHub(app, page);
    await replyWith(page, outcome);
    await submit(page, 'ai-sentence', SENTENCE);
    await send(page);
    await expect(page.getByText("Couldn't read that, try again")).toBeVisible();
    await expect(page.getByTestId('editor-title')).toHaveValue('');
    await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
      SENTENCE,
    );
    expect((await app.state()).events).toEqual([]);
  });
}

test('each other failure has its own message, and the request can be sent again', async ({
  app,
  page,
}) => {
  await openHub(app, page);
  await submit(page, 'ai-question', 'What is next?');
  for (const [outcome, message] of [
    ['invalid', "Couldn't read that, try again"],
    ['badKey', 'didn’t accept your key'],
    ['billing', 'needs credit or billing'],
    ['rateLimit', 'Too many requests'],
    ['retiredModel', 'model is no longer available'],
    ['region', 'isn’t available in your region'],
    ['unavailable', 'isn’t working now'],
    ['unreachable', 'Check your connection'],
  ] as const) {
    await replyWith(page, outcome);
    await send(page);
    await expect(reviewSheet(page)).toContainText(message);
  }
  await replyWith(page, 'answer');
  await send(page);
  await expect(page.getByRole('article')).toHaveCount(2);
});

test('a drafted date that does not exist is refused by name', async ({
  app,
  page,
}) => {
  await openHub(app, page);
  await submit(page, 'ai-sentence', 'Party on February 30, 2027');
  await send(page);
  await expect(page.getByRole('alertdialog')).toContainText(
    '2027-02-30 doesn’t exist',
  );
  await button(page, 'OK').click();
  await expect(page.getByTestId('editor-title')).toHaveValue('Party');
});

test('offline, the AI buttons are disabled and say so', async ({
  app,
  page,
  context,
}) => {
  await openHub(app, page);
  await page.getByTestId('ai-sentence').fill(SENTENCE);
  await page.getByTestId('ai-question').fill('What is next?');
  await context.setOffline(true);
  await expect(page.getByTestId('ai-counter')).toHaveText('Offline');
  await expect(
    page.getByRole('button', { name: /Offline/, disabled: true }),
  ).toHaveCount(5);
  await page.getByTestId('ai-sentence').press('Enter');
  await expect(reviewSheet(page)).toHaveCount(0);

  await context.setOffline(false);
  await expect(button(page, 'Voice')).toBeEnabled();
  expect(await aiCalls(page)).toEqual([]);
});

test('a sentence past the limit is refused whole', async ({ app, page }) => {
  await openHub(app, page);
  await page.getByTestId('ai-sentence').fill('a'.repeat(1001));
  await expect(page.getByRole('alert')).toContainText('1000');
  await expect(page.getByTestId('ai-sentence-submit')).toBeDisabled();
});

test('a denied microphone or camera points to the phone’s settings', async ({
  app,
  page,
}) => {
  await openHub(app, page);
  await page.evaluate(() => {
    window.dev.services.recorder.allowed.set(false);
    window.dev.services.images.allowed.set(false);
  });
  await button(page, 'Voice').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    /microphone.*Open settings/,
  );
  await button(page, 'Cancel').click();
  await button(page, 'Photo').click();
  await button(page, 'Take a photo').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    /camera.*Open settings/,
  );
});
