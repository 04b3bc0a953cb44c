import { act, configure, render, renderHook } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createTestApp, type TestAppOptions, waitUntilRestored } from './test-app';

// The default of one second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

/** Renders `element` inside the app's providers, once the session is restored. */
export async function renderScreen(element: ReactElement, options?: TestAppOptions) {
  const app = await createTestApp(options);
  render(element, { wrapper: app.Providers });
  await act(() => waitUntilRestored(app.services));
  return app;
}

export async function renderAppHook<Result>(useHook: () => Result, options?: TestAppOptions) {
  const app = await createTestApp(options);
  const { result, unmount } = renderHook(useHook, { wrapper: app.Providers });
  await act(() => waitUntilRestored(app.services));
  return { ...app, result, unmount };
}
