import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';

/** Floats in the corner of a zoomed canvas. */
export function ZoomOutButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <IconButton
      icon="contract-outline"
      label="Zoom out"
      variant="overlay"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
