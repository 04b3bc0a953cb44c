import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { ATTENDANCE_OPTIONS, RSVP_STATUSES } from '@/constants/calendar';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import type { CalendarEvent, Rsvp } from '@/contracts/api.gen';
import { useRsvpControl } from '@/hooks/calendar/use-rsvps';

interface RsvpButtonsProps {
  event: CalendarEvent;
  /** Answers for this player, with icon-only buttons that fit in a row of a list. */
  player?: Rsvp;
}

export function RsvpButtons({ event, player }: RsvpButtonsProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { status: selectedStatus, isDelayed, setStatus } = useRsvpControl(event, player);
  const groupLabel = player ? `Answer for ${player.displayName}` : `Your answer for ${event.title}`;

  return (
    <View
      role="radiogroup"
      aria-label={groupLabel}
      style={[styles.group, player && styles.compactGroup]}
    >
      {RSVP_STATUSES.map((status) => {
        const { label, icon, tone } = ATTENDANCE_OPTIONS[status];
        const isSelected = status === selectedStatus;
        return (
          <Touchable
            key={status}
            role="radio"
            aria-checked={isSelected}
            label={player ? `${player.displayName}: ${label}` : label}
            // VoiceOver does not read the label of a group, and an agenda has one for each event.
            accessibilityHint={player ? undefined : groupLabel}
            onPress={() => setStatus(status)}
            style={[
              styles.button,
              !player && styles.labelled,
              isSelected && { backgroundColor: colors[tone] },
            ]}
          >
            <Icon
              name={icon}
              size={18}
              color={isSelected ? 'onPrimary' : player ? 'textSecondary' : tone}
            />
            {!player && (
              <AppText variant="smallStrong" color={isSelected ? 'onPrimary' : 'text'}>
                {label}
              </AppText>
            )}
          </Touchable>
        );
      })}
      {isDelayed && !player && (
        <View style={styles.delay}>
          <Icon name="time-outline" size={14} color="textSecondary" />
          <AppText variant="caption" color="textSecondary" style={styles.delayText}>
            Will be sent when you’re connected
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  compactGroup: { gap: SPACING.xs },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    backgroundColor: colors.muted,
    borderRadius: RADIUS.control,
  },
  delay: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  delayText: { flex: 1 },
  labelled: { flexGrow: 1, paddingHorizontal: SPACING.xs },
}));
