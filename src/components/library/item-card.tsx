import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/context/theme-context';
import { ItemPicture } from '@/components/library/item-picture';
import { AppText, MAX_FONT_SCALE } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';
import { RADIUS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import type { ItemSummary } from '@/contracts/api.gen';
import { formatShortDay } from '@/domain/calendar/format-day';
import { describeItem } from '@/domain/library/item-labels';
import type { SyncStatus } from '@/domain/library/local-edit';
import { useLocalState } from '@/hooks/library/use-local-states';

export interface CardBadge {
  label: string;
  icon: IconName;
  tone: Tone | 'overlay';
}

export const ADDING_BADGE: CardBadge = {
  label: 'Adding…',
  icon: 'hourglass-outline',
  tone: 'info',
};

const SYNC_BADGES: Record<SyncStatus, CardBadge> = {
  draft: { label: 'Draft', icon: 'pencil', tone: 'warning' },
  queued: { label: 'Waiting to sync', icon: 'cloud-upload-outline', tone: 'info' },
  refused: { label: 'Not saved', icon: 'alert-circle', tone: 'error' },
};

/** Plans made from a weekly practice share a title, so only the date distinguishes them. */
function getDateBadge(item: ItemSummary): CardBadge | undefined {
  if (item.itemType !== 'plan' || !item.date) return undefined;
  return { label: formatShortDay(item.date), icon: 'calendar-outline', tone: 'overlay' };
}

const TITLE_LINE_COUNT = 2;
const TITLE_LINE_HEIGHT = 20;
const CHECK_SIZE = 28;

interface ItemCardProps<Summary> {
  item: Summary;
  onPress: (item: Summary) => void;
  /** One more line under the description, such as the author. */
  footnote?: string;
  /** Shown on the picture, instead of the sync status or a plan's date. */
  badge?: CardBadge;
  isSelected?: boolean;
  /** Reserves both title lines: FlashList's grid overlaps rows of uneven cards. */
  hasFixedHeight?: boolean;
}

function PictureCard<Summary extends ItemSummary>({
  item,
  onPress,
  footnote,
  badge: badgeOverride,
  isSelected,
  hasFixedHeight,
}: ItemCardProps<Summary>): ReactElement {
  const { colors } = useTheme();
  const status = useLocalState(item.id)?.status;
  const badge = badgeOverride ?? (status ? SYNC_BADGES[status] : getDateBadge(item));
  const description = describeItem(item);
  const captions = footnote ? [description, footnote] : [description];
  const textHeight =
    (TITLE_LINE_COUNT * TITLE_LINE_HEIGHT + captions.length * TYPOGRAPHY.caption.lineHeight) *
    Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const label = [item.title, ...captions, badge?.label, isSelected && 'Selected'];

  return (
    <Card
      isPadded={false}
      label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      style={[styles.card, isSelected && { borderColor: colors.success }]}
    >
      <ItemPicture item={item} />
      {badge && <Badge {...badge} style={styles.badge} />}
      {isSelected && (
        <View style={[styles.check, { backgroundColor: colors.success, borderColor: colors.card }]}>
          <Icon name="checkmark" color="onPrimary" />
        </View>
      )}
      <View style={[styles.texts, hasFixedHeight && { minHeight: textHeight }]}>
        <AppText variant="bodyStrong" numberOfLines={TITLE_LINE_COUNT} style={styles.title}>
          {item.title}
        </AppText>
        {captions.map((line, index) => (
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
  check: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    width: CHECK_SIZE,
    height: CHECK_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  texts: { flexGrow: 1, marginHorizontal: SPACING.md, marginVertical: SPACING.sm },
  title: { flexGrow: 1, lineHeight: TITLE_LINE_HEIGHT },
});
