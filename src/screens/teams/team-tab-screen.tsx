import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '@/components/ui/screen';
import { useOpenTeam } from '@/context/open-team-context';
import { useTeamHeader } from '@/screens/teams/use-team-header';

/** The frame of a team's tab, with the back button and the team switcher in its top bar. */
export function TeamTabScreen(
  props: Omit<ScreenProps, 'onBack' | 'subtitle' | 'titleAction'>,
): ReactElement {
  const team = useOpenTeam();
  const { onBack, openSwitcher, switcher } = useTeamHeader();
  return (
    <>
      <Screen
        {...props}
        subtitle={team.name}
        onBack={onBack}
        titleAction={{ label: `${team.name}, switch team`, onPress: openSwitcher }}
      />
      {switcher}
    </>
  );
}
