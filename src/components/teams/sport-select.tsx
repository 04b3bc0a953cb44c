import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SurfaceArt } from '@/components/drawing/surface-art';
import { AppText } from '@/components/ui/app-text';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { SPORT_LABELS, SPORTS } from '@/constants/teams';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/context/theme-context';
import type { Sport } from '@/contracts/api.gen';

/** The largest scale at which "Basketball" fits its column on a 320 pt screen. */
const MAX_NAME_FONT_SCALE = 1.4;

interface SportSelectProps {
  value: Sport | undefined;
  onChange: (sport: Sport) => void;
  hint?: string;
  error?: string;
}

export function SportSelect({ value, onChange, hint, error }: SportSelectProps): ReactElement {
  const { sportAccents } = useTheme();
  const styles = useStyles();
  return (
    <Field label="Sport" hint={hint} error={error}>
      <View role="radiogroup" aria-label="Sport" style={styles.grid}>
        {SPORTS.map((sport) => {
          const isSelected = sport === value;
          const { color, tint } = sportAccents[sport];
          return (
            <Touchable
              key={sport}
              role="radio"
              aria-checked={isSelected}
              label={SPORT_LABELS[sport]}
              onPress={() => onChange(sport)}
              style={[styles.option, isSelected && { borderColor: color, backgroundColor: tint }]}
            >
              <View aria-hidden style={styles.picture}>
                <SurfaceArt sport={sport} />
              </View>
              <AppText
                variant="bodyStrong"
                maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
                style={styles.name}
              >
                {SPORT_LABELS[sport]}
              </AppText>
              {isSelected && (
                <View style={styles.checkMark}>
                  <Icon name="checkmark-circle" size={24} tintColor={color} />
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  picture: { aspectRatio: 1.8, overflow: 'hidden' },
  name: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  checkMark: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    backgroundColor: colors.card,
    borderRadius: RADIUS.pill,
  },
}));
