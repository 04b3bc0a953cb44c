import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '@/constants/theme';

const MAX_TITLE_FONT_SCALE = 1.4;
/** Multiplied by the font scale. In a narrower window, a short title is cut between the buttons. */
const MIN_WINDOW_WIDTH = 280;

export interface TopBarProps {
  title: string;
  /** `bodyStrong` suits a screen whose content starts with a large title of its own. */
  titleVariant?: 'title' | 'bodyStrong';
  subtitle?: string;
  onBack?: () => void;
  /** `close` suits an editor or a form, which is dismissed rather than left. */
  backIcon?: 'back' | 'close';
  /** Makes the titles a button with a drop-down mark. */
  titleAction?: { label: string; onPress: () => void };
  action?: ReactNode;
}

export function TopBar({
  title,
  titleVariant = 'title',
  subtitle,
  onBack,
  backIcon = 'back',
  titleAction,
  action,
}: TopBarProps): ReactElement {
  const { width } = useWindowDimensions();
  const maxTitleScale = Math.max(1, Math.min(MAX_TITLE_FONT_SCALE, width / MIN_WINDOW_WIDTH));
  const titles = (
    <>
      <AppText
        role="heading"
        variant={titleVariant}
        numberOfLines={1}
        maxFontSizeMultiplier={maxTitleScale}
      >
        {title}
      </AppText>
      <View style={styles.subtitleRow}>
        {subtitle ? (
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </AppText>
        ) : null}
        {titleAction && <Icon name="chevron-down" size={14} color="textSecondary" />}
      </View>
    </>
  );
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon={backIcon === 'back' ? 'chevron-back' : 'close'}
          label={backIcon === 'back' ? 'Back' : 'Close'}
          onPress={onBack}
        />
      )}
      {titleAction ? (
        // The button's label replaces the heading inside it, so the title is read as its value.
        <Touchable {...titleAction} aria-valuetext={title} style={styles.titles}>
          {titles}
        </Touchable>
      ) : (
        <View style={styles.titles}>{titles}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  subtitle: { flexShrink: 1 },
});
