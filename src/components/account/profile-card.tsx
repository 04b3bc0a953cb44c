import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useCurrentTeam } from '@/hooks/teams/use-current-team';
import { useTeams } from '@/hooks/teams/use-teams';

const BANNER_HEIGHT = 96;
const AVATAR_SIZE = 76;

/** The user and their teams, under the surface of their current team's sport. */
export function ProfileCard({ onEdit }: { onEdit: () => void }): ReactElement {
  const styles = useStyles();
  const { colors, sportAccents } = useTheme();
  const { displayName, role, email } = useCurrentUser();
  const { data: teams = [] } = useTeams();
  const sport = useCurrentTeam()?.sport ?? 'soccer';
  return (
    <Card isPadded={false}>
      <View aria-hidden style={styles.banner}>
        <SurfaceArt sport={sport} />
      </View>
      <View style={styles.content}>
        <View style={styles.avatarRow}>
          <View style={styles.avatarRing}>
            <Avatar
              name={displayName}
              size={AVATAR_SIZE}
              accent={{ color: colors.onPrimary, tint: sportAccents[sport].color }}
            />
          </View>
          <Button
            label="Edit"
            accessibilityLabel="Edit profile"
            icon="create-outline"
            variant="secondary"
            size="compact"
            onPress={onEdit}
          />
        </View>
        <View>
          <AppText variant="title">{displayName}</AppText>
          <AppText variant="small" color="textSecondary">
            {email}
          </AppText>
        </View>
        <View style={styles.badges}>
          {role === 'coach' ? (
            <Badge icon="clipboard-outline" label="Coach" />
          ) : (
            <Badge icon="shirt-outline" label="Player" />
          )}
          {teams.map((team) => (
            <Badge key={team.id} label={team.name} accent={sportAccents[team.sport]} />
          ))}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { height: BANNER_HEIGHT, overflow: 'hidden' },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  avatarRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  avatarRing: {
    marginTop: -(AVATAR_SIZE / 2 + SPACING.md),
    marginLeft: -SPACING.xs,
    padding: SPACING.xs,
    backgroundColor: colors.card,
    borderRadius: RADIUS.pill,
  },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginTop: SPACING.xs },
}));
