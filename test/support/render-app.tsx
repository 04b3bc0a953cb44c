import { render } from '@testing-library/react-native';

import { App } from '@/app';

import { FAKE_API_URL } from '../fakes/fake-api';
import './render-screen';
import { createTestApp, type TestAppOptions } from './test-app';

// Jest has no app manifest to read the scheme from.
jest.mock('expo-linking', () => ({ createURL: (path: string) => `drillside://${path}` }));

/** Renders the whole app, with its navigators. Find the first element with a `findBy` query. */
export async function renderApp(options?: TestAppOptions) {
  const { api, user, device, adapters } = await createTestApp(options);
  render(<App adapters={adapters} apiBaseUrl={FAKE_API_URL} />);
  return { api, user, device, adapters };
}
