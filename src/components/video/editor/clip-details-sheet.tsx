import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemDetailsFields } from '@/components/library/item-details-fields';
import { Button, type ButtonAction } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { ClipThumbnail } from '@/components/video/clip-thumbnail';
import { SPACING } from '@/constants/theme';
import { useShowToast } from '@/context/toast-context';
import type { ClipEditor } from '@/hooks/video/use-clip-editor';
import { useMediaUri } from '@/hooks/video/use-media-uri';

function CoverPicker({ editor }: { editor: ClipEditor }): ReactElement {
  const showToast = useShowToast();
  const [isBusy, setIsBusy] = useState(false);
  const uri = useMediaUri(editor.clip.thumbnailKey).query.data;

  async function chooseCover(): Promise<void> {
    setIsBusy(true);
    if (!(await editor.chooseCover())) showToast('Couldn’t read that frame.', { tone: 'error' });
    setIsBusy(false);
  }

  return (
    <Field label="Cover">
      <View style={styles.cover}>
        <ClipThumbnail source={uri ? { uri } : null} />
        <Button
          label="Use this frame"
          accessibilityLabel="Use this frame as cover"
          variant="secondary"
          size="compact"
          isBusy={isBusy}
          onPress={() => void chooseCover()}
          style={styles.button}
        />
      </View>
    </Field>
  );
}

interface ClipDetailsSheetProps {
  editor: ClipEditor;
  isOpen: boolean;
  onClose: () => void;
  action: ButtonAction & { isBusy?: boolean };
}

export function ClipDetailsSheet({
  editor,
  action,
  ...sheetProps
}: ClipDetailsSheetProps): ReactElement {
  function focusEmptyTitle(): void {
    if (!editor.form.getValues('title')) editor.form.setFocus('title');
  }

  return (
    <Sheet
      {...sheetProps}
      title="Details"
      onOpened={focusEmptyTitle}
      footer={<Button {...action} />}
    >
      <ItemDetailsFields
        control={editor.form.control}
        titlePlaceholder="e.g. Late press, second half"
        descriptionPlaceholder="What players should look for"
      />
      <CoverPicker editor={editor} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cover: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  button: { flex: 1 },
});
