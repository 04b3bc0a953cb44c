import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';

interface BlockLayoutProps {
  /** Gives the name and the notes the card's full width, in three rows instead of two. */
  isStacked: boolean;
  thumbnail: ReactNode;
  nameField: ReactNode;
  notesField: ReactNode;
  minutesField: ReactNode;
  optionsButton: ReactNode;
  facts: ReactNode;
}

/** Arranges the parts of a block in the builder. */
export function BlockLayout({
  isStacked,
  thumbnail,
  nameField,
  notesField,
  minutesField,
  optionsButton,
  facts,
}: BlockLayoutProps): ReactElement {
  if (isStacked) {
    return (
      <Card isPadded={false} style={styles.stackedCard}>
        <View style={styles.row}>
          <View style={styles.thumbnail}>{thumbnail}</View>
          <View style={styles.fill}>{nameField}</View>
        </View>
        {notesField}
        {facts}
        <View style={[styles.row, styles.controls]}>
          {minutesField}
          {optionsButton}
        </View>
      </Card>
    );
  }
  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.fill}>{nameField}</View>
        <View style={styles.minutes}>{minutesField}</View>
      </View>
      <View style={styles.row}>
        <View style={styles.thumbnail}>{thumbnail}</View>
        <View style={styles.fill}>{notesField}</View>
        {optionsButton}
      </View>
      {facts}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xs, paddingBottom: SPACING.sm },
  stackedCard: { gap: SPACING.xs, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1 },
  thumbnail: { marginLeft: SPACING.sm, marginRight: 2 },
  minutes: { margin: SPACING.xs },
  controls: { justifyContent: 'space-between', paddingLeft: SPACING.sm },
});
