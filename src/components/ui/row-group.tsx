import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { SPACING } from '@/constants/theme';

interface RowGroupProps {
  /** For settings, lists of people and sheets. Rows among other content go in a Section instead. */
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function RowGroup({ title, footnote, children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title ? <RowGroupTitle title={title} /> : null}
      <Card isPadded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote ? (
        <AppText variant="small" color="textSecondary">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

export function RowGroupTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" variant="caption" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  title: { marginTop: SPACING.sm, letterSpacing: 0.6, textTransform: 'uppercase' },
});
