import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SPACING } from '@/constants/theme';
import type { Item } from '@/contracts/api.gen';
import { formatDate } from '@/domain/format-time';
import { describeCredit } from '@/domain/library/item-labels';

interface ItemAboutProps {
  item: Item;
  /** False when the screen names the author elsewhere. */
  hasAuthor?: boolean;
}

/** An item's description, tags and author. */
export function ItemAbout({ item, hasAuthor = true }: ItemAboutProps): ReactNode {
  const { description, tags, ownerName, credit } = item;
  const hasDescription = description.trim() !== '';
  const hasDetails = hasDescription || tags.length > 0;
  if (!hasDetails && !hasAuthor) return null;
  return (
    <Card>
      {hasDescription && <AppText selectable>{description}</AppText>}
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Badge key={tag} label={tag} icon="pricetag-outline" />
          ))}
        </View>
      )}
      {hasDetails && hasAuthor && <Divider />}
      {hasAuthor && (
        <View style={styles.author}>
          <Avatar name={ownerName} size={36} />
          <View style={styles.authorTexts}>
            <AppText variant="smallStrong">{ownerName}</AppText>
            <AppText variant="small" color="textSecondary">
              Updated {formatDate(item.updatedAt)}
              {credit && ` · ${describeCredit(credit)}`}
            </AppText>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  author: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  authorTexts: { flex: 1 },
});
