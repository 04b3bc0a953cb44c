import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';

interface SaveFooterProps {
  onShare: () => void;
  onSave: () => void;
}

export function SaveFooter({ onShare, onSave }: SaveFooterProps): ReactElement {
  return (
    <View style={styles.actions}>
      <Button
        label="Share"
        icon="share-outline"
        variant="secondary"
        onPress={onShare}
        style={styles.action}
      />
      <Button label="Save" onPress={onSave} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { flex: 1 },
});
