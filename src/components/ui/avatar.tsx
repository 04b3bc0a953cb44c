import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getToneAccent } from '@/components/ui/tone';
import { RADIUS, type Accent } from '@/constants/theme';
import { useTheme } from '@/context/theme-context';

function getInitials(name: string): string {
  // Each word from its first letter on; a name without letters is kept whole.
  const nameParts = name.match(/\p{L}\S*/gu) ?? [name.trim()];
  const outerParts = nameParts.length > 1 ? [nameParts[0], nameParts.at(-1)] : nameParts;
  // Array.from splits by code point, so an emoji or a rare character is not cut in half.
  return outerParts.map((part = '') => Array.from(part)[0]?.toUpperCase()).join('');
}

interface AvatarProps {
  name: string;
  size?: number;
  accent?: Accent;
}

export function Avatar({ name, size = 40, accent }: AvatarProps): ReactElement {
  const theme = useTheme();
  const { color, tint } = accent ?? getToneAccent(theme, 'neutral');
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      <AppText
        variant="bodyStrong"
        allowFontScaling={false}
        style={{ color, fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
