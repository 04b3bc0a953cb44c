import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemThumbnail } from '@/components/library/item-picture';
import { ShareOffer } from '@/components/library/share-offer';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import type { ItemSummary, Team } from '@/contracts/api.gen';
import { describeItem } from '@/domain/library/item-labels';
import { isTeamCoach } from '@/domain/teams/roles';

interface AttachmentPreviewProps {
  item: ItemSummary;
  team: Team;
  onRemove: () => void;
}

export function AttachmentPreview({ item, team, onRemove }: AttachmentPreviewProps): ReactElement {
  return (
    <>
      <View style={styles.preview}>
        <ItemThumbnail item={item} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {item.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {describeItem(item)}
          </AppText>
        </View>
        <IconButton icon="close" label="Remove the attachment" variant="plain" onPress={onRemove} />
      </View>
      {isTeamCoach(team) && <ShareOffer itemId={item.id} teamId={team.id} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
