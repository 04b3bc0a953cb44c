import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemCard } from '@/components/library/item-card';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ItemRef } from '@/contracts/api.gen';
import { summarizeItem } from '@/domain/library/item-summary';
import { useItem } from '@/hooks/library/use-item';
import { isUnavailableError } from '@/services/api/api-error';

const CARD_WIDTH = 220;
const CARD_HEIGHT = 220;

interface MessageCardProps {
  itemRef: ItemRef;
  onOpenItem: (itemId: string) => void;
}

/** A message carries only a reference, so each reader fetches the item with their own access. */
export function MessageCard({ itemRef, onOpenItem }: MessageCardProps): ReactElement {
  const { data: item, error, fetchStatus } = useItem(itemRef.itemId);
  const isUnavailable = isUnavailableError(error);

  if (item && !isUnavailable) {
    return (
      <View style={styles.card}>
        <ItemCard item={summarizeItem(item)} onPress={({ id }) => onOpenItem(id)} />
      </View>
    );
  }
  if (!error && fetchStatus !== 'paused') {
    return <Skeleton height={CARD_HEIGHT} radius={RADIUS.card} style={styles.card} />;
  }
  return (
    <Card style={[styles.card, styles.missing]}>
      <Icon
        name={isUnavailable ? 'eye-off-outline' : 'cloud-offline-outline'}
        color="textSecondary"
      />
      <AppText variant="small" color="textSecondary" style={styles.explanation}>
        {isUnavailable
          ? `This ${itemRef.itemType} was removed or isn’t shared with you.`
          : `This ${itemRef.itemType} will show when you’re connected.`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, maxWidth: '100%' },
  missing: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  explanation: { flex: 1 },
});
