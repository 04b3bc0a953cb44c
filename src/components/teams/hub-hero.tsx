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

/** The hero does not scroll, so its height is limited. */
const MAX_HERO_FONT_SCALE = 1.3;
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
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.lg }]}>
      <LightStatusBar />
      <SurfaceBackdrop sport={team.sport} />
      {onBack && <IconButton variant="overlay" icon="chevron-back" label="Back" onPress={onBack} />}
      <Touchable label={`${team.name}, switch team`} onPress={onSwitchTeam} style={styles.titles}>
        <View style={styles.nameRow}>
          <AppText
            role="heading"
            variant={team.name.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
            color="onScrim"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
            style={styles.name}
          >
            {team.name}
          </AppText>
          <Icon name="chevron-down" size={16} color="onScrim" />
        </View>
        <AppText
          variant="smallStrong"
          color="onScrim"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HERO_FONT_SCALE}
        >
          {describeTeam(team)}
        </AppText>
      </Touchable>
      <IconButton
        variant="overlay"
        icon="settings-outline"
        label="Team settings"
        onPress={onOpenSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.lg,
    overflow: 'hidden',
  },
  titles: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  name: { flexShrink: 1 },
});
