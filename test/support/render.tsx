import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/AppProviders';
import { createTestStore, type TestApp } from './store';

/** Renders anything inside the app's providers, on a store made by `createTestStore`. */
export async function renderInApp(element: ReactElement, given?: TestApp) {
  const app = await createTestStore(given);
  await renderAsync(element, {
    wrapper: ({ children }) => (
      <AppProviders services={app.services} store={app.store}>
        {children}
      </AppProviders>
    ),
  });
  return app;
}
