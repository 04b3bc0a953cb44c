import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { LEVEL_LABELS } from '@/constants/teams';
import { SPACING } from '@/constants/theme';
import type { DiscoverItem } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
import { describeCredit } from '@/domain/library/item-labels';

/** Who published an item, for which level, and how many coaches have saved it. */
export function PublicationByline({ item }: { item: DiscoverItem }): ReactElement {
  const { ownerName, credit, publication } = item;
  const { level, saveCount, isStarter } = publication;
  const details = [
    LEVEL_LABELS[level],
    saveCount > 0 && formatCount(saveCount, 'save'),
    isStarter && 'Starter library',
    credit && describeCredit(credit),
  ];
  return (
    <View style={styles.byline}>
      <Avatar name={ownerName} size={36} />
      <View style={styles.texts}>
        <AppText variant="smallStrong">{ownerName}</AppText>
        <AppText variant="small" color="textSecondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
