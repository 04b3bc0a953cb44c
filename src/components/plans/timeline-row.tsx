import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';

const MAX_TIME_FONT_SCALE = 1.2;

interface TimelineRowProps {
  time: string;
  /** Rendered on the line, under the time. */
  handle?: ReactNode;
  /** The last row ends the line. */
  isLast?: boolean;
  children: ReactNode;
}

export function TimelineRow({ time, handle, isLast, children }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.rail}>
        <AppText variant="smallStrong" isTabular maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {time}
        </AppText>
        {handle}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs },
  rail: { alignItems: 'center', width: MIN_TOUCH_TARGET, paddingTop: SPACING.md },
  line: {
    flex: 1,
    width: 2,
    marginTop: SPACING.xs,
    marginBottom: -SPACING.sm,
    backgroundColor: colors.border,
  },
  content: { flex: 1 },
  spaced: { paddingBottom: SPACING.sm },
}));
