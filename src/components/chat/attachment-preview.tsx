import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemPicture } from '@/components/library/item-picture';
import { ShareSheet } from '@/components/library/share-sheet';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { RADIUS, SPACING } from '@/constants/theme';
import type { ItemSummary, Team } from '@/contracts/api.gen';
import { describeExcludedReaders } from '@/domain/chat/attachment-access';
import { describeItem } from '@/domain/library/item-labels';
import { isTeamCoach } from '@/domain/teams/roles';
import { useItemSharing } from '@/hooks/library/use-item-sharing';

interface AttachmentProps {
  item: ItemSummary;
  team: Team;
}

/** A card grants no access, so the coach is offered the share that the readers need. */
function ShareOffer({ item, team }: AttachmentProps): ReactElement {
  const [isSharing, setIsSharing] = useState(false);
  const teamSharing = useItemSharing(item.id).data?.teams.find(({ teamId }) => teamId === team.id);
  const warning = teamSharing && describeExcludedReaders(teamSharing);
  return (
    <>
      {warning ? (
        <Notice
          tone="warning"
          icon="lock-closed"
          message={warning}
          action={{ label: 'Share with the team', onPress: () => setIsSharing(true) }}
        />
      ) : null}
      <ShareSheet
        itemId={item.id}
        teamId={team.id}
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </>
  );
}

export function AttachmentPreview({
  item,
  team,
  onRemove,
}: AttachmentProps & { onRemove: () => void }): ReactElement {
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
      {isTeamCoach(team) && <ShareOffer item={item} team={team} />}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  picture: { width: 64, overflow: 'hidden', borderRadius: RADIUS.small },
  texts: { flex: 1 },
});
