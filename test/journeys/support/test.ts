import { test as base, expect } from '@playwright/test';
import { createDriver, type Driver } from './driver';

/** Every journey also fails on an uncaught error, or on a request to another host. */
export const test = base.extend<{ app: Driver }>({
  app: [
    async ({ page }, run) => {
      const errors: string[] = [];
      page.on('pageerror', error => errors.push(error.stack || error.message));
      const app = createDriver(page);
      await run(app);
      expect(errors, 'uncaught errors').toEqual([]);
      expect(app.outsideRequests(), 'requests to other hosts').toEqual([]);
    },
    { auto: true },
  ],
});
