import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemPicture } from '@/components/library/item-picture';
import { ShareOffer } from '@/components/library/share-offer';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SPACING } from '@/constants/theme';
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
        <View style={styles.picture}>
          <ItemPicture item={item} />
        </View>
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
  picture: { width: 64, overflow: 'hidden', borderRadius: RADIUS.small },
  texts: { flex: 1 },
});
