import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/context/theme-context';
import { EXTENSION_MINUTES, type TimerAction } from '@/domain/timer/timer-actions';

/** Larger than usual, for a gloved hand. */
const BUTTON_SIZE = 56;
const MAIN_BUTTON_SIZE = 68;

interface TimerControlsProps {
  isPaused: boolean;
  onAction: (action: TimerAction) => void;
}

export const TimerControls = memo(function TimerControls({
  isPaused,
  onAction,
}: TimerControlsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="play-skip-back"
        label="Back a block"
        size={BUTTON_SIZE}
        onPress={() => onAction('back')}
      />
      <IconButton
        icon={isPaused ? 'play' : 'pause'}
        label={isPaused ? 'Resume timer' : 'Pause timer'}
        variant="primary"
        size={MAIN_BUTTON_SIZE}
        onPress={() => onAction(isPaused ? 'resume' : 'pause')}
      />
      <IconButton
        icon="play-skip-forward"
        label="Skip block"
        size={BUTTON_SIZE}
        onPress={() => onAction('skip')}
      />
      <Touchable
        label={`Add ${EXTENSION_MINUTES} minutes`}
        onPress={() => onAction('extend')}
        style={styles.extend}
      >
        <AppText variant="bodyStrong" allowFontScaling={false}>
          +{EXTENSION_MINUTES} min
        </AppText>
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  extend: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 84,
    height: BUTTON_SIZE,
    backgroundColor: colors.muted,
    borderRadius: RADIUS.pill,
  },
}));
