import { expect } from '@playwright/test';
import { anEvent } from '../support/records';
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

test('without consent the AI tab shows the consent screen, and nothing is requested', async ({
  app,
  page,
}) => {
  const fetched = [];
  page.on('request', request => {
    if (['fetch', 'xhr', 'ping'].includes(request.resourceType())) {
      fetched.push(request.url());
    }
  });
  await app.open({ events: [anEvent()] });
  await page.getByTestId('tab-ai').click();
  await expect(page.getByText('The provider’s own terms apply')).toBeVisible();
  await expect(page.getByText(/unpaid Gemini key.*training/)).toBeVisible();
  await expect(page.getByTestId('ai-sentence')).toHaveCount(0);

  await page.getByTestId('ai-consent-accept').click();
  await expect(page.getByTestId('ai-counter')).toHaveText(
    '20 of 20 left today',
  );
  expect([await aiCalls(page), fetched, app.outsideRequests()]).toEqual([
    [],
    [],
    [],
  ]);
});

test('the switch in Settings shows the terms before it turns on', async ({
  app,
  page,
}) => {
  await app.open();
  await page.getByTestId('tab-settings').click();
  const allow = page.getByRole('switch', { name: 'Allow AI help' });
  await allow.click();
  await expect(page.getByText('The provider’s own terms apply')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(allow).not.toBeChecked();

  await allow.click();
  await page.getByTestId('ai-consent-accept').click();
  await expect(allow).toBeChecked();
  await allow.click();
  await expect(allow).not.toBeChecked();
});

test('nothing is sent until Send, and Cancel keeps the sentence', async ({
  app,
  page,
}) => {
  await openHub(app, page);
  await submit(page, 'ai-sentence', SENTENCE);
  await button(page, 'Cancel').click();
  await expect(page.getByTestId('ai-sentence')).toHaveValue(SENTENCE);
  await expect(page.getByTestId('ai-counter')).toHaveText(
    '20 of 20 left today',
  );
  expect(await aiCalls(page)).toEqual([]);
});

test('a double tap sends once, and Cancel aborts the call', async ({
  app,
  page,
}) => {
  await openHub(app, page);
  await replyWith(page, 'silence');
  await submit(page, 'ai-sentence', SENTENCE);
  await page.getByTestId('ai-send').dblclick();
  await expect.poll(() => aiCalls(page)).toMatchObject([{ aborted: false }]);
  await button(page, 'Cancel').click();
  await expect.poll(() => aiCalls(page)).toMatchObject([{ aborted: true }]);
  await expect(page.getByTestId('editor-title')).toHaveCount(0);
});

test('the 21st request of a day is refused, also after a restart, until midnight', async ({
  app,
  page,
}) => {
  test.slow();
  await openHub(app, page);
  for (let left = 19; left >= 0; left--) {
    await submit(page, 'ai-question', 'What is next?');
    await send(page);
    await expect(page.getByTestId('ai-question')).toHaveValue('');
    await expect(page.getByTestId('ai-counter')).toHaveText(
      `${left} of 20 left today`,
    );
  }
  await submit(page, 'ai-sentence', SENTENCE);
  await expect(reviewSheet(page)).toContainText('Daily limit reached');
  await expect(
    reviewSheet(page).getByRole('button', { name: 'Add own key' }),
  ).toBeVisible();
  expect(await aiCalls(page)).toHaveLength(20);

  await app.restart();
  await page.getByTestId('tab-ai').click();
  await expect(page.getByText('Daily limit reached')).toBeVisible();
  await app.setClock(Date.parse('2027-01-08T00:00Z'));
  await expect(page.getByTestId('ai-counter')).toHaveText(
    '20 of 20 left today',
  );
});

test('a build with no free tier says so, and takes a key without losing the request', async ({
  app,
  page,
}) => {
  await openHub(app, page);
  await page.evaluate(() => window.dev.services.ai.hasBuiltIn.set(false));
  await app.resume();
  await expect(page.getByText(/has no built-in AI service/)).toBeVisible();

  await submit(page, 'ai-question', 'What is next?');
  await reviewSheet(page).getByRole('button', { name: 'Add own key' }).click();
  await page.getByTestId('ai-provider-gemini').click();
  await page.getByTestId('ai-key').fill(' test-key-1 ');
  await page.getByTestId('ai-key-save').click();
  await expect(reviewSheet(page)).toContainText(
    'To: Google Gemini, with your key.',
  );
  await send(page);
  await expect(page.getByText(/Stand-in answer/)).toBeVisible();
  await expect(page.getByTestId('ai-counter')).toHaveText('Own key');
  expect(await aiCalls(page)).toMatchObject([{ provider: 'gemini' }]);
  expect(JSON.stringify(await app.state())).not.toContain('test-key-1');
});

test('a key and a model are set in Settings, outlast a restart, and can be removed', async ({
  app,
  page,
}) => {
  await app.open({ settings: { aiConsent: true } });
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-ai-provider').click();
  await page.getByTestId('ai-provider-openai').click();
  await page.getByTestId('ai-key').fill('not a key');
  await page.getByTestId('ai-key-save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Paste the whole key, without spaces.',
  );
  await page.getByTestId('ai-key').fill('test-key-1');
  await page.getByTestId('ai-key-save').click();
  await page.getByTestId('ai-model-text').fill('my model');
  await expect(page.getByRole('alert')).toContainText('isn’t a model name');
  await page.getByTestId('ai-model-text').fill('my-model');

  await app.restart();
  await page.getByTestId('tab-ai').click();
  await submit(page, 'ai-question', 'What is next?');
  await send(page);
  await expect
    .poll(() => aiCalls(page))
    .toMatchObject([{ provider: 'openai', models: { text: 'my-model' } }]);

  await page.getByTestId('tab-settings').click();
  await page.getByTestId('settings-ai-provider').click();
  await button(page, 'Remove key').click();
  await page.getByTestId('dialog-confirm').click();
  await page.getByTestId('back').click();
  await page.getByTestId('tab-ai').click();
  await expect(
    page.getByText('Add your key to use this provider.'),
  ).toBeVisible();
});

test('deleting all data takes the consent, the key and the chat, but not the day’s count', async ({
  app,
  page,
}) => {
  await openHub(app, page);
  await page.evaluate(() =>
    window.dev.services.keys.set('openai', 'test-key-1'),
  );
  await submit(page, 'ai-question', 'What is next?');
  await send(page);
  await page.getByTestId('tab-settings').click();
  await page.getByTestId('delete-all').click();
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('onboarding-next')).toBeVisible();

  await app.restart();
  expect(await app.state()).toMatchObject({
    settings: { aiConsent: false },
    assistant: { chat: [], usage: { count: 1 } },
  });
  expect(
    await page.evaluate(() => window.dev.services.keys.has('openai')),
  ).toBe(false);
});
