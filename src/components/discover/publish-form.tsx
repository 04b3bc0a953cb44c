import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetFooter } from '@/components/ui/sheet-footer';
import { Button } from '@/components/ui/button';
import { ChipSelect } from '@/components/ui/chip-select';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Field } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import { RowGroup } from '@/components/ui/row-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { LEVEL_OPTIONS } from '@/constants/teams';
import { SPACING } from '@/constants/theme';
import type { Item, Level, PublicSharing } from '@/contracts/api.gen';
import { describePublishConsequences } from '@/domain/library/share-consequences';
import { useChangeShare } from '@/hooks/library/use-item-sharing';
import { getCodeMessage } from '@/services/api/error-messages';

interface PublishFormProps {
  item: Item;
  sharing: PublicSharing;
  defaultLevel: Level | undefined;
  onDone: () => void;
}

/** The share sheet's Discover choice: publishes, changes the level, or unpublishes. */
export function PublishForm({
  item,
  sharing,
  defaultLevel,
  onDone,
}: PublishFormProps): ReactElement {
  const { share, refusal, needsVideoConsent } = sharing;
  const { changeShare, submitChange } = useChangeShare(onDone);
  const [level, setLevel] = useState(share?.level ?? defaultLevel);
  const [hasVideoConsent, setHasVideoConsent] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isConsentMissing = needsVideoConsent && !hasVideoConsent;
  const hasChanges = !share || level !== share.level || needsVideoConsent;
  const isUnpublishing = changeShare.isPending && 'removeShareId' in changeShare.variables;

  function publishItem(): void {
    setIsSubmitted(true);
    if (!level || isConsentMissing) return;
    const { itemType, id: itemId } = item;
    submitChange(
      { save: { itemType, itemId, audience: 'public', level, hasVideoConsent } },
      share ? 'Updated in Discover' : 'Published to Discover',
    );
  }

  const unpublishButton = share && (
    <Button
      label="Unpublish"
      variant="secondary"
      isBusy={isUnpublishing}
      isDisabled={changeShare.isPending}
      onPress={() => submitChange({ removeShareId: share.id }, 'Removed from Discover')}
      style={styles.button}
    />
  );

  if (refusal) {
    return (
      <>
        <Notice tone="warning" title="This can’t be published" message={getCodeMessage(refusal)} />
        {share && (
          <SheetFooter>
            <ErrorNotice error={changeShare.error} />
            <View style={styles.buttons}>{unpublishButton}</View>
          </SheetFooter>
        )}
      </>
    );
  }
  return (
    <>
      <Notice icon="globe-outline" message={describePublishConsequences(sharing).join(' ')} />
      <ChipSelect
        label="Level"
        options={LEVEL_OPTIONS}
        columnCount={3}
        value={level}
        onChange={setLevel}
        error={isSubmitted && !level ? 'Choose the level that this suits' : undefined}
      />
      {needsVideoConsent && (
        <Field
          label="Video consent"
          isLabelHidden
          error={
            isSubmitted && isConsentMissing ? getCodeMessage('video_consent_required') : undefined
          }
        >
          <RowGroup>
            <SwitchRow
              title="Everyone in the video agreed"
              subtitle="They, or their parent or guardian, said yes to publishing."
              value={hasVideoConsent}
              onChange={setHasVideoConsent}
            />
          </RowGroup>
        </Field>
      )}
      <SheetFooter>
        <ErrorNotice error={changeShare.error} />
        <View style={styles.buttons}>
          {unpublishButton}
          {hasChanges ? (
            <Button
              label={share ? 'Update' : 'Publish'}
              isBusy={changeShare.isPending && !isUnpublishing}
              isDisabled={changeShare.isPending}
              onPress={publishItem}
              style={styles.button}
            />
          ) : (
            <Button label="Done" onPress={onDone} style={styles.button} />
          )}
        </View>
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
