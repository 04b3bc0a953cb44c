import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/theme';
import type { Clip } from '@/contracts/api.gen';
import { formatDuration } from '@/domain/format-time';
import { getPlayedMs } from '@/domain/video/clip-timeline';

export function ClipFacts({ clip }: { clip: Clip }): ReactElement {
  const { annotations, voiceoverMs } = clip;
  const facts = [
    { label: 'Length', value: formatDuration(getPlayedMs(clip)) },
    {
      label: annotations.length === 1 ? 'Freeze-frame' : 'Freeze-frames',
      value: annotations.length,
    },
    { label: 'Voiceover', value: voiceoverMs ? formatDuration(voiceoverMs) : 'None' },
  ];
  return (
    <Card isPadded={false} style={styles.strip}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <AppText variant="heading" isTabular>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  fact: { flex: 1, alignItems: 'center' },
});
