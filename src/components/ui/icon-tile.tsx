import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { getToneAccent, type Tone } from '@/components/ui/tone';
import type { Accent } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

interface IconTileProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  accent?: Accent;
}

export function IconTile({
  icon,
  size = 36,
  tone = 'neutral',
  accent,
}: IconTileProps): ReactElement {
  const theme = useTheme();
  const { color, tint } = accent ?? getToneAccent(theme, tone);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} tintColor={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
