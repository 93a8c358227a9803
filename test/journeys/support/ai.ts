import type { Page } from '@playwright/test';
import type { AiOutcome } from '../../../dev/standIns/ai';
import type { Driver } from './driver';

export const SENTENCE = "Sam's wedding June 14 at 4pm";

export async function openHub(
  app: Driver,
  page: Page,
  { settings, ...rest }: NonNullable<Parameters<Driver['open']>[0]> = {},
) {
  await app.open({ ...rest, settings: { aiConsent: true, ...settings } });
  await page.getByTestId('tab-ai').click();
}

/** Every call that has reached the AI stand-in. */
export const aiCalls = (page: Page) =>
  page.evaluate(() => window.dev.services.ai.calls.get());

export const replyWith = (page: Page, outcome: AiOutcome) =>
  page.evaluate(next => window.dev.services.ai.outcome.set(next), outcome);

export const button = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const reviewSheet = (page: Page) =>
  page.getByRole('dialog', { name: 'This will be sent' });

/** Fills one of the AI fields, which opens the review. */
export async function submit(page: Page, field: string, text: string) {
  await page.getByTestId(field).fill(text);
  await page.getByTestId(`${field}-submit`).click();
}

export const send = (page: Page) => page.getByTestId('ai-send').click();
