import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface ChatSeparatorProps {
  label: string;
  isHighlighted?: boolean;
}

export function ChatSeparator({ label, isHighlighted = false }: ChatSeparatorProps): ReactElement {
  const { colors } = useTheme();
  const lineStyle = [styles.line, { backgroundColor: isHighlighted ? colors.info : colors.border }];
  return (
    <View style={styles.separator}>
      <View style={lineStyle} />
      <AppText
        role="heading"
        variant="caption"
        color={isHighlighted ? 'info' : 'textSecondary'}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={lineStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.lg,
  },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
  label: { flexShrink: 1 },
});
