import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEventAccent } from '@/components/calendar/use-event-accent';
import { AppText } from '@/components/ui/app-text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { getFirstDay } from '@/domain/calendar/event-days';

/** The tile stands beside text that needs the width. */
const MAX_TILE_FONT_SCALE = 1.2;

interface DateTileProps {
  event: CalendarEvent;
  isLarge?: boolean;
}

/** The event's first day, in the colour of its type. Decorative: the parent names the day. */
export function DateTile({ event, isLarge = false }: DateTileProps): ReactElement {
  const { colors } = useTheme();
  const { color, tint } = useEventAccent(event);
  const date = parseISO(getFirstDay(event));
  const textStyle = { color: isLarge ? colors.onPrimary : color };
  return (
    <View
      aria-hidden
      style={[styles.tile, isLarge && styles.large, { backgroundColor: isLarge ? color : tint }]}
    >
      <AppText
        variant="caption"
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        style={[styles.weekday, textStyle]}
      >
        {format(date, 'EEE')}
      </AppText>
      <AppText
        variant={isLarge ? 'display' : 'heading'}
        style={[styles.day, textStyle]}
        maxFontSizeMultiplier={MAX_TILE_FONT_SCALE}
        isTabular
      >
        {date.getDate()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 46,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  large: { minWidth: 64, minHeight: 70, borderRadius: RADIUS.card },
  weekday: { letterSpacing: 0.6, textTransform: 'uppercase' },
  day: { marginTop: -SPACING.xs, marginBottom: -2 },
});
