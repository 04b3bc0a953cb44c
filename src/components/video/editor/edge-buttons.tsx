import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_TARGET, RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { EDGE_NAMES, moveEdge } from '@/domain/video/clip-range';
import type { Trimming } from '@/hooks/video/use-trimming';
import type { ClipPlayback } from '@/services/video/clip-playback';

const EARLIER_STEPS = [
  { offsetMs: -1000, text: '−1s', description: '1 second earlier' },
  { offsetMs: -100, text: '−0.1s', description: '0.1 seconds earlier' },
];
const LATER_STEPS = [
  { offsetMs: 100, text: '+0.1s', description: '0.1 seconds later' },
  { offsetMs: 1000, text: '+1s', description: '1 second later' },
];

interface EdgeButtonsProps {
  trimming: Trimming;
  playback: ClipPlayback;
}

/** Moves the selected edge by a step, or to the playhead. */
export function EdgeButtons({ trimming, playback }: EdgeButtonsProps): ReactElement {
  const styles = useStyles();
  const { selectedEdge: edge, range, sourceMs, commitRange } = trimming;
  const name = EDGE_NAMES[edge];
  const textProps = {
    variant: 'smallStrong',
    isTabular: true,
    maxFontSizeMultiplier: 1.2,
  } as const;

  function renderStep({ offsetMs, text, description }: (typeof LATER_STEPS)[number]): ReactElement {
    const steppedRange = moveEdge(range, edge, range[edge] + offsetMs, sourceMs);
    return (
      <Touchable
        key={text}
        label={`${name} ${description}`}
        isDisabled={steppedRange[edge] === range[edge]}
        onPress={() => commitRange(steppedRange, edge)}
        style={styles.button}
      >
        <AppText {...textProps}>{text}</AppText>
      </Touchable>
    );
  }

  function moveToPlayhead(): void {
    commitRange(moveEdge(range, edge, playback.store.getState().videoMs, sourceMs), edge);
  }

  return (
    <View style={styles.bar}>
      {EARLIER_STEPS.map(renderStep)}
      <Touchable
        label={`${name} here`}
        onPress={moveToPlayhead}
        style={[styles.button, styles.playheadButton]}
      >
        <AppText {...textProps}>{name} here</AppText>
      </Touchable>
      {LATER_STEPS.map(renderStep)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card, borderRadius: RADIUS.control },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_TARGET },
  playheadButton: { flex: 2.2, backgroundColor: colors.muted, borderRadius: RADIUS.control },
}));
