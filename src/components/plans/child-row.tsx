import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlockThumbnail } from '@/components/plans/block-thumbnail';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import type { Clip, Drawing } from '@/contracts/api.gen';
import { describeItem } from '@/domain/library/item-labels';
import { summarizeItem } from '@/domain/library/item-summary';
import { type BlockChild, describeChild } from '@/domain/plans/block-children';

interface ChildRowProps {
  child: BlockChild<Drawing | Clip>;
  noun: 'Drill' | 'Clip';
  onOpenItem: (itemId: string) => void;
}

/** A block's drill or clip, or the reason why it cannot be opened. */
export function ChildRow({ child, noun, onOpenItem }: ChildRowProps): ReactNode {
  if (!child) return null;
  if (typeof child === 'string') {
    return (
      <View style={styles.child}>
        <BlockThumbnail child={child} />
        <AppText variant="smallStrong" color="textSecondary" style={styles.fill}>
          {describeChild(child, noun)}
        </AppText>
      </View>
    );
  }
  const description = describeItem(summarizeItem(child));
  return (
    <Touchable
      label={`${child.title}, ${description}`}
      onPress={() => onOpenItem(child.id)}
      style={styles.child}
    >
      <BlockThumbnail child={child} />
      <View style={styles.fill}>
        <AppText variant="smallStrong" numberOfLines={2}>
          {child.title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="borderStrong" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  child: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
