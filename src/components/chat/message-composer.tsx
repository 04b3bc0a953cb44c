import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AttachmentPreview } from '@/components/chat/attachment-preview';
import { ItemPickerSheet } from '@/components/library/item-picker-sheet';
import { FieldError } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { TextBox } from '@/components/ui/text-box';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';
import type { Team } from '@/contracts/api.gen';
import { formatCount } from '@/domain/format-count';
import { useComposer } from '@/hooks/chat/use-composer';

const MAX_INPUT_HEIGHT = 132;

interface MessageComposerProps {
  team: Team;
  onSend: () => void;
}

export function MessageComposer({ team, onSend }: MessageComposerProps): ReactElement {
  const composer = useComposer(team.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { attachment, excessLength } = composer;

  return (
    <>
      {attachment && (
        <AttachmentPreview
          item={attachment}
          team={team}
          onRemove={() => composer.setAttachment(null)}
        />
      )}
      {excessLength > 0 && (
        <FieldError message={`Too long by ${formatCount(excessLength, 'character')}.`} />
      )}
      <View style={styles.row}>
        <IconButton
          icon="add"
          label="Attach from the library"
          onPress={() => {
            Keyboard.dismiss();
            setIsPickerOpen(true);
          }}
        />
        <TextBox
          multiline
          label="Message"
          placeholder="Message the team"
          value={composer.text}
          onChangeText={composer.changeText}
          isInvalid={excessLength > 0}
          boxStyle={styles.box}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="primary"
          isDisabled={!composer.canSend}
          onPress={() => {
            composer.sendMessage();
            onSend();
          }}
        />
      </View>
      <ItemPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Attach from the library"
        teamId={team.id}
        onPick={(item) => {
          composer.setAttachment(item);
          setIsPickerOpen(false);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  box: { flex: 1, borderRadius: MIN_TOUCH_TARGET / 2, paddingHorizontal: SPACING.lg },
  input: { minHeight: MIN_TOUCH_TARGET - 2, maxHeight: MAX_INPUT_HEIGHT, paddingVertical: 11 },
});
