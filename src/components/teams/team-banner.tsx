import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SurfaceBackdrop } from '@/components/teams/surface-backdrop';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { Team } from '@/contracts/api.gen';
import { describeMemberCount, describeTeam } from '@/domain/teams/describe-team';

const ROLE_DESCRIPTIONS: Record<Team['role'], string> = {
  owner: 'You own this team',
  staff: 'You’re a staff coach',
  player: 'You’re a player',
};

export function TeamBanner({ team }: { team: Team }): ReactElement {
  return (
    <Card isPadded={false}>
      <SurfaceBackdrop sport={team.sport} />
      <View style={styles.content}>
        <Badge tone="overlay" label={ROLE_DESCRIPTIONS[team.role]} style={styles.role} />
        <AppText variant="title" color="onScrim">
          {team.name}
        </AppText>
        <AppText variant="smallStrong" color="onScrim">
          {describeTeam(team)} · {describeMemberCount(team.memberCount)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  role: { alignSelf: 'flex-start', marginBottom: SPACING.lg },
});
