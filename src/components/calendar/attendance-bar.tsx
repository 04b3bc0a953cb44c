import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ATTENDANCE_OPTIONS, ATTENDANCE_STATUSES } from '@/constants/calendar';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import type { CalendarEvent } from '@/contracts/api.gen';
import { countPlayers, describeAttendance } from '@/domain/calendar/attendance';

/** The players' answers as one bar, with the counts under it. Nothing in a team without players. */
export function AttendanceBar({ event }: { event: CalendarEvent }): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const counts = event.rsvpCounts;
  if (countPlayers(counts) === 0) return null;
  return (
    <View style={styles.attendance}>
      <View style={styles.bar}>
        {ATTENDANCE_STATUSES.filter((status) => counts[status] > 0).map((status) => {
          const { tone } = ATTENDANCE_OPTIONS[status];
          const backgroundColor = colors[tone === 'neutral' ? 'border' : tone];
          return <View key={status} style={{ flex: counts[status], backgroundColor }} />;
        })}
      </View>
      <AppText variant="small" color="textSecondary">
        {describeAttendance(counts)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  attendance: { gap: 6 },
  bar: { flexDirection: 'row', gap: 2, height: 6, overflow: 'hidden', borderRadius: RADIUS.pill },
}));
