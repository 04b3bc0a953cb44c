import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SurfaceBackdrop } from '@/components/teams/surface-backdrop';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { LightStatusBar } from '@/components/ui/light-status-bar';
import { Touchable } from '@/components/ui/touchable';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import type { Team } from '@/contracts/api.gen';
import { describeTeam } from '@/domain/teams/describe-team';

const MAX_NAME_FONT_SCALE = 1.2;
const LONG_NAME_LENGTH = 18;

interface HubHeroProps {
  team: Team;
  onBack?: () => void;
  onSwitchTeam: () => void;
  onOpenSettings: () => void;
}

export function HubHero({
  team,
  onBack,
  onSwitchTeam,
  onOpenSettings,
}: HubHeroProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.md }]}>
      <LightStatusBar />
      <SurfaceBackdrop sport={team.sport} />
      <View style={styles.buttons}>
        {onBack ? (
          <IconButton variant="overlay" icon="chevron-back" label="Back" onPress={onBack} />
        ) : (
          <View />
        )}
        <IconButton
          variant="overlay"
          icon="settings-outline"
          label="Team settings"
          onPress={onOpenSettings}
        />
      </View>
      <Touchable label={`${team.name}, switch team`} onPress={onSwitchTeam}>
        <View style={styles.nameRow}>
          <AppText
            role="heading"
            variant={team.name.length > LONG_NAME_LENGTH ? 'title' : 'display'}
            color="onScrim"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
            style={styles.name}
          >
            {team.name}
          </AppText>
          <Icon name="chevron-down" color="onScrim" />
        </View>
        <AppText variant="smallStrong" color="onScrim" numberOfLines={1}>
          {describeTeam(team)}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.lg,
    overflow: 'hidden',
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
