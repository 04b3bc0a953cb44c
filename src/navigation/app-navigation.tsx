import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo, useState, type ReactNode } from 'react';

import { DrillPrefetch } from '@/components/library/drill-prefetch';
import { UpcomingPlanPrefetch } from '@/components/plans/upcoming-plan-prefetch';
import { useTheme } from '@/context/theme-context';
import { useSession } from '@/hooks/account/use-session';
import { createLinkingOptions } from '@/navigation/linking';
import { RootNavigator } from '@/navigation/root-navigator';
import { TeamActivity } from '@/navigation/team-activity';

function useNavigationTheme(): Theme {
  const { colors, scheme } = useTheme();
  return useMemo(() => {
    const { primary, background, card, text, border, info } = colors;
    return {
      dark: scheme === 'dark',
      colors: { primary, background, card, text, border, notification: info },
      fonts: DefaultTheme.fonts,
    };
  }, [colors, scheme]);
}

export function AppNavigation({ signInFooter }: { signInFooter?: ReactNode }): ReactNode {
  const session = useSession();
  const theme = useNavigationTheme();
  const [linking] = useState(createLinkingOptions);

  if (session.status === 'restoring') return null;
  return (
    <NavigationContainer theme={theme} linking={linking} onReady={hideSplashScreen}>
      <RootNavigator
        user={session.status === 'signedIn' ? session.user : null}
        signInFooter={signInFooter}
      />
      {session.status === 'signedIn' && <TeamActivity />}
      {session.status === 'signedIn' && <UpcomingPlanPrefetch />}
      {session.status === 'signedIn' && <DrillPrefetch />}
    </NavigationContainer>
  );
}
