import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { SyncNotices } from '@/components/library/sync-notices';
import { ConnectionAnnouncer } from '@/components/ui/connection-notice';
import { ErrorBoundary } from '@/components/ui/error-boundary';
import { UiProvider } from '@/components/ui/ui-provider';
import { UploadNotices } from '@/components/video/upload-notices';
import { ServicesProvider } from '@/context/services-context';
import { AppNavigation } from '@/navigation/app-navigation';
import { createServices } from '@/services/create-services';
import type { Adapters } from '@/types/adapters';

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...Ionicons.font };

void preventAutoHideAsync();

interface AppProps {
  adapters: Adapters;
  apiBaseUrl: string;
  /** Rendered under the sign-in form. */
  signInFooter?: ReactNode;
}

export function App({ adapters, apiBaseUrl, signInFooter }: AppProps): ReactElement {
  const [services] = useState(() => createServices({ adapters, apiBaseUrl }));
  const [areFontsLoaded, fontError] = useFonts(FONTS);

  useEffect(() => {
    void adapters.orientation.lockPortrait();
  }, [adapters]);

  return (
    <ServicesProvider services={services} adapters={adapters}>
      <StatusBar style="auto" />
      <ErrorBoundary onError={hideSplashScreen}>
        <UiProvider>
          {(areFontsLoaded || fontError) && <AppNavigation signInFooter={signInFooter} />}
          <ConnectionAnnouncer />
          <SyncNotices />
          <UploadNotices />
        </UiProvider>
      </ErrorBoundary>
    </ServicesProvider>
  );
}
