import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { TextBox } from '@/components/ui/text-box';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

interface SearchFieldProps {
  /** The accessible name and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextBox
      {...props}
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      style={styles.input}
      leading={<Icon name="search" size={18} color="textSecondary" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: MIN_TOUCH_TARGET, paddingVertical: SPACING.sm },
  clearButton: { marginRight: -SPACING.md },
});
