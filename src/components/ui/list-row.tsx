import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SPACING } from '@/constants/theme';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle, each after this many lines. */
  maxLineCount?: number;
  /** The setting's current value, shown at the end of the row. */
  value?: string;
  /** Replaces the row's texts for a screen reader. */
  accessibilityLabel?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; `null` removes it. */
  trailing?: ReactNode;
  /** When defined, the row is a radio button that shows a check mark while true. */
  isSelected?: boolean;
  /** False for a row among other content that already has a margin. */
  isPadded?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  /** Shown under the subtitle, such as a progress bar or badges. */
  children?: ReactNode;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, value, icon, isSelected, isDestructive, accessibilityLabel, onPress } =
    props;
  const style = [styles.row, props.isPadded !== false && styles.padded];
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'neutral'} />}
      {props.leading}
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'error' : 'text'}
          numberOfLines={props.maxLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textSecondary" numberOfLines={props.maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {props.children ? <View style={styles.details}>{props.children}</View> : null}
      </View>
      {value ? (
        <AppText color="textSecondary" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {props.trailing === undefined ? <Accessory {...props} /> : props.trailing}
    </>
  );
  if (!onPress) {
    return (
      <View
        accessible={accessibilityLabel !== undefined}
        aria-label={accessibilityLabel}
        style={style}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      isDisabled={props.isDisabled}
      style={style}
    >
      {content}
    </Touchable>
  );
}

function Accessory({ isSelected, onPress }: ListRowProps): ReactNode {
  if (isSelected) return <Icon name="checkmark-circle" size={24} />;
  if (isSelected === false) return <Icon name="ellipse-outline" size={24} color="borderStrong" />;
  return onPress && <Icon name="chevron-forward" size={18} color="borderStrong" />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  padded: { minHeight: 56, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  texts: { flex: 1 },
  details: { gap: SPACING.xs, marginTop: SPACING.xs },
  value: { maxWidth: '45%' },
});
