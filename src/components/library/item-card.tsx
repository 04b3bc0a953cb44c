import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemPicture } from '@/components/library/item-picture';
import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';
import { SPACING } from '@/constants/theme';
import type { ItemSummary } from '@/contracts/api.gen';
import { describeItem } from '@/domain/library/item-labels';
import type { SyncStatus } from '@/domain/library/local-edit';
import { useLocalState } from '@/hooks/library/use-local-states';

const SYNC_BADGES: Record<SyncStatus, { label: string; icon: IconName; tone: Tone }> = {
  draft: { label: 'Draft', icon: 'pencil', tone: 'warning' },
  queued: { label: 'Waiting to sync', icon: 'cloud-upload-outline', tone: 'info' },
  refused: { label: 'Not saved', icon: 'alert-circle', tone: 'error' },
};

interface ItemCardProps<Summary> {
  item: Summary;
  onPress: (item: Summary) => void;
  /** One more line under the description, such as the author. */
  footnote?: string;
  isSelected?: boolean;
}

function PictureCard<Summary extends ItemSummary>({
  item,
  onPress,
  footnote,
  isSelected,
}: ItemCardProps<Summary>): ReactElement {
  const status = useLocalState(item.id)?.status;
  const badge = status && SYNC_BADGES[status];
  const description = describeItem(item);
  const label = [item.title, description, footnote, badge?.label, isSelected && 'Selected'];

  return (
    <Card
      isPadded={false}
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      style={styles.card}
    >
      <ItemPicture item={item} />
      {badge && <Badge {...badge} style={styles.badge} />}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {item.title}
          </AppText>
          {isSelected && <Icon name="checkmark-circle" size={22} color="success" />}
        </View>
        {[description, footnote].filter(Boolean).map((line, index) => (
          <AppText key={index} variant="caption" color="textSecondary" isTabular numberOfLines={1}>
            {line}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

// `memo` erases the type parameter.
export const ItemCard = memo(PictureCard) as typeof PictureCard;

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  badge: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, maxWidth: '90%' },
  texts: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  titleRow: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xs },
  title: { flex: 1, lineHeight: 20 },
});
