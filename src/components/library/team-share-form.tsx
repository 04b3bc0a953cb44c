import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { SheetFooter } from '@/components/ui/sheet-footer';
import { SPACING } from '@/constants/theme';
import type { Item, TeamSharing } from '@/contracts/api.gen';
import {
  describeShareConsequences,
  getTeamAudience,
  type TeamAudience,
} from '@/domain/library/share-consequences';
import { useChangeShare } from '@/hooks/library/use-item-sharing';

const SHARE_LABELS = { staff: 'Share with staff', team: 'Share with the whole team' };

interface TeamShareFormProps {
  item: Item;
  team: TeamSharing;
  /** `none` asks to confirm the removal of the team's share. */
  audience: TeamAudience;
  onChangeAudience: (audience: TeamAudience) => void;
  onDone: () => void;
}

/** Displays what `audience` changes for `team`, and applies it. */
export function TeamShareForm({
  item,
  team,
  audience,
  onChangeAudience,
  onDone,
}: TeamShareFormProps): ReactElement {
  const { teamId, teamName, share } = team;
  const { changeShare, submitChange } = useChangeShare(onDone);
  const currentAudience = getTeamAudience(team);

  function renderButtons(): ReactElement {
    if (audience === 'none') {
      return (
        <View style={styles.buttons}>
          <Button
            label="Cancel"
            variant="secondary"
            onPress={() => onChangeAudience(currentAudience)}
            style={styles.button}
          />
          <Button
            label="Stop sharing"
            variant="destructive"
            isBusy={changeShare.isPending}
            onPress={() =>
              share &&
              submitChange({ removeShareId: share.id }, `No longer shared with ${teamName}`)
            }
            style={styles.button}
          />
        </View>
      );
    }
    if (audience === currentAudience) {
      return (
        <View style={styles.buttons}>
          <Button
            label="Stop sharing"
            variant="secondary"
            onPress={() => onChangeAudience('none')}
            style={styles.button}
          />
          <Button label="Done" onPress={onDone} style={styles.button} />
        </View>
      );
    }
    const save = { itemType: item.itemType, itemId: item.id, teamId, audience };
    const recipients = audience === 'staff' ? `${teamName} coaches` : teamName;
    return (
      <Button
        label={SHARE_LABELS[audience]}
        isBusy={changeShare.isPending}
        onPress={() => submitChange({ save }, `Shared with ${recipients}`)}
      />
    );
  }

  return (
    <>
      <Notice
        tone={audience === 'none' ? 'warning' : 'info'}
        icon={audience === 'none' ? 'eye-off' : 'eye'}
        message={describeShareConsequences(team, audience).join(' ')}
      />
      <SheetFooter>
        <ErrorNotice error={changeShare.error} />
        {renderButtons()}
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
