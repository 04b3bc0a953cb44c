import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app';

import { devAdapters } from './adapters';
import { getApiBaseUrl } from './api-base-url';
import { DemoAccountButtons } from './demo-account-buttons';
import { enableTextAreaAutoSize } from './stand-ins/browser-text-areas';

function DevApp(): ReactElement {
  return (
    <App
      adapters={devAdapters}
      apiBaseUrl={getApiBaseUrl()}
      signInFooter={<DemoAccountButtons />}
    />
  );
}

if (Platform.OS === 'web') enableTextAreaAutoSize();
registerRootComponent(DevApp);
