import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DateTile } from '@/components/calendar/date-tile';
import { SurfaceBackdrop } from '@/components/teams/surface-backdrop';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { LightStatusBar } from '@/components/ui/light-status-bar';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { describeStatus } from '@/domain/calendar/describe-event';
import type { TeamEvent } from '@/hooks/calendar/use-team-event';

/** The hero does not scroll, so it must leave room for the content. */
const MAX_HERO_FONT_SCALE = 1.4;

interface EventHeroProps extends TeamEvent {
  now: Date;
  onBack: () => void;
  /** Undefined for a player. */
  onOpenOptions: (() => void) | undefined;
}

/** A longer title gets smaller type, so that it is never truncated. */
function getTitleVariant({ length }: string): 'title' | 'heading' | 'bodyStrong' {
  if (length <= 30) return 'title';
  return length <= 60 ? 'heading' : 'bodyStrong';
}

export function EventHero(props: EventHeroProps): ReactElement {
  const { team, event, now, onBack, onOpenOptions } = props;
  const insets = useSafeAreaInsets();
  const textProps = { color: 'onScrim', maxFontSizeMultiplier: MAX_HERO_FONT_SCALE } as const;
  return (
    <View style={[styles.hero, { paddingTop: insets.top + SPACING.md }]}>
      <LightStatusBar />
      <SurfaceBackdrop sport={team.sport} />
      <View style={styles.row}>
        <IconButton variant="overlay" icon="chevron-back" label="Back" onPress={onBack} />
        <AppText {...textProps} variant="bodyStrong" numberOfLines={1} style={styles.fill}>
          {team.name}
        </AppText>
        {onOpenOptions && (
          <IconButton
            variant="overlay"
            icon="ellipsis-horizontal"
            label="Event options"
            onPress={onOpenOptions}
          />
        )}
      </View>
      <View style={styles.row}>
        <DateTile event={event} isLarge />
        <View style={styles.fill}>
          <AppText {...textProps} role="heading" variant={getTitleVariant(event.title)}>
            {event.title}
          </AppText>
          <AppText {...textProps} variant="smallStrong">
            {describeStatus(event, now)}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: SPACING.lg,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
