import type { Page } from '@playwright/test';
import type { Seed } from '../../../dev/handle';
import { type Overrides, SYSTEM_KEY } from '../../../dev/standIns/system';
import { eventLink } from '../../../libs/core/events/link';
import { NOW } from '../../support/records';
import type { TestPhone } from '../../support/services';

type Phone = TestPhone & Partial<Pick<Overrides, 'platform'>>;

/** What a journey does to the phone. It uses the app itself through `page`. */
export function createDriver(page: Page) {
  const requests: string[] = [];
  page.context().on('request', request => requests.push(request.url()));

  const settle = () => page.evaluate(() => window.dev.settle());

  async function start(link?: string) {
    await page.goto(link ? `/?${new URLSearchParams({ link })}` : '/');
    await page.waitForFunction(
      () => window.dev?.services.system.requests.get().splashHidden,
    );
  }

  /** A first launch. The clock stands still, at `NOW` unless told otherwise. */
  async function openFresh(phone: Phone = {}) {
    const { now = NOW, platform = 'android', ...region } = phone;
    const overrides: Overrides = {
      clock: { stoppedAt: now },
      region,
      platform,
    };
    await page.addInitScript(
      ([key, value]) => {
        localStorage[key] ??= value;
      },
      [SYSTEM_KEY, JSON.stringify(overrides)],
    );
    await start();
  }

  async function setClock(instant: number) {
    await page.evaluate(to => window.dev.services.system.setClock(to), instant);
    await settle();
  }

  return {
    openFresh,
    /** Home, after an onboarding in which notifications were allowed. */
    async open({ events, settings, ...phone }: Seed & Phone = {}) {
      await openFresh(phone);
      await page.evaluate(json => {
        window.dev.services.reminders.set({ permission: 'granted' });
        return window.dev.seed(JSON.parse(json));
      }, JSON.stringify({ events, settings }));
    },
    /** Lets the app finish its work, and starts it again, from a link if one is given. */
    async restart(link?: string) {
      await settle();
      await start(link);
    },
    openEvent: (id: string) =>
      page.evaluate(url => window.dev.services.links.open(url), eventLink(id)),
    settle,
    setClock,
    async advance(milliseconds: number) {
      const now = await page.evaluate(() => window.dev.services.system.now());
      await setClock(now + milliseconds);
    },
    async setZone(name: string) {
      await page.evaluate(
        zone => window.dev.services.system.setRegion({ zone }),
        name,
      );
      await settle();
    },
    async resume() {
      await page.evaluate(() => window.dev.services.system.resume());
      await settle();
    },
    async scheduled() {
      await settle();
      return page.evaluate(() => window.dev.scheduled());
    },
    state: () => page.evaluate(() => window.dev.store.getState()),
    /** Every address that the page has asked for. */
    requests,
    /** Those of them that are not the preview's own files. */
    outsideRequests: () =>
      requests.filter(
        url => new URL(url).origin !== new URL(page.url()).origin,
      ),
  };
}

export type Driver = ReturnType<typeof createDriver>;
