import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { useShowToast } from '@/context/toast-context';
import type { DiscoverItem } from '@/contracts/api.gen';
import { useSaveCopy } from '@/hooks/discover/use-save-copy';
import { useShowError } from '@/hooks/use-show-error';

interface SaveButtonProps {
  item: DiscoverItem;
  onOpenCopy: (itemId: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** Saves a copy of a published item, and from then on opens that copy. */
export function SaveButton({ item, onOpenCopy, style }: SaveButtonProps): ReactElement {
  const showToast = useShowToast();
  const showError = useShowError();
  const saveCopy = useSaveCopy();
  const { savedItemId } = item.publication;

  if (savedItemId) {
    return (
      <Button
        label="Open in My Library"
        variant="secondary"
        onPress={() => onOpenCopy(savedItemId)}
        style={style}
      />
    );
  }
  return (
    <Button
      label="Save to My Library"
      isBusy={saveCopy.isPending}
      onPress={() =>
        saveCopy.mutate(item.id, {
          onSuccess: () => showToast('Saved to My Library'),
          onError: showError,
        })
      }
      style={style}
    />
  );
}
