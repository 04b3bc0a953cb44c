import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import type { Accent } from '@/constants/theme';

const JERSEY_SIZE = 40;
const SHIRT_PATH = 'M13 3 C15 8 25 8 27 3 L35 6 L39 16 L32 19 L32 37 L8 37 L8 19 L1 16 L5 6 Z';

interface JerseyProps {
  /** Null draws a plain shirt. */
  jerseyNumber: number | null;
  accent: Accent;
}

export function Jersey({ jerseyNumber, accent }: JerseyProps): ReactElement {
  return (
    <View aria-hidden style={styles.jersey}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={JERSEY_SIZE} height={JERSEY_SIZE}>
          <Path
            d={SHIRT_PATH}
            fill={accent.tint}
            stroke={accent.color}
            strokeWidth={1.25}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <AppText variant="bodyStrong" allowFontScaling={false} style={{ color: accent.color }}>
        {jerseyNumber}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  jersey: {
    width: JERSEY_SIZE,
    height: JERSEY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
  },
});
