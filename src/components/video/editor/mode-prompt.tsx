import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';

const DISC_SIZE = 56;

interface ModePromptProps {
  icon: IconName;
  color: ColorName;
  label: string;
  hint: string;
  isDisabled: boolean;
  onPress: () => void;
}

/** The one action of an editing mode that has no content yet, shaped like a camera's shutter. */
export function ModePrompt({ icon, color, hint, ...buttonProps }: ModePromptProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      <Touchable {...buttonProps} style={styles.button}>
        <View style={styles.ring}>
          <View style={[styles.disc, { backgroundColor: colors[color] }]}>
            <Icon name={icon} size={DISC_SIZE / 2} color="onPrimary" />
          </View>
        </View>
        <AppText variant="bodyStrong">{buttonProps.label}</AppText>
      </Touchable>
      <AppText variant="small" color="textSecondary" align="center" style={styles.hint}>
        {hint}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  button: { alignItems: 'center', gap: SPACING.sm },
  ring: { padding: 3, borderColor: colors.text, borderRadius: RADIUS.pill, borderWidth: 2 },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: RADIUS.pill,
  },
  hint: { maxWidth: 288 },
}));
