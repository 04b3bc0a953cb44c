import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SPACING } from '@/constants/theme';
import type { Fact } from '@/domain/plans/plan-facts';

const FACT_ICONS: Record<Fact['type'], IconName> = {
  drill: 'brush-outline',
  clip: 'film-outline',
  leader: 'person-outline',
  players: 'people-outline',
  offline: 'cloud-done-outline',
  warning: 'warning',
};

interface FactListProps {
  facts: readonly Fact[];
  style?: StyleProp<ViewStyle>;
}

export function FactList({ facts, style }: FactListProps): ReactNode {
  if (facts.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {facts.map(({ type, text }, index) => {
        const color = type === 'warning' ? 'warning' : 'textSecondary';
        return (
          <View key={index} style={styles.fact}>
            <Icon name={FACT_ICONS[type]} size={14} color={color} />
            <AppText variant="caption" color={color} style={styles.text}>
              {text}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
