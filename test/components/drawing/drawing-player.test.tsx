import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DrawingPlayer } from '@/components/drawing/drawing-player';
import { UiProvider } from '@/components/ui/ui-provider';
import type { Frame } from '@/contracts/api.gen';

import { buildArrow, buildPlayer } from '../../support/shapes';

/** The first frame lasts 5.7 s: 390 canvas units of running and two pauses. */
const FRAMES = [
  { shapes: [buildPlayer('a', 0.1, 0.5), buildArrow('run', [0.1, 0.5], [0.9, 0.5])] },
  { shapes: [buildPlayer('a', 0.9, 0.5), buildArrow('run', [0.9, 0.5], [0.1, 0.5])] },
];

function renderPlayer(frames: Frame[], isAutoPlaying = false) {
  render(
    <DrawingPlayer
      drawing={{ sport: 'soccer', surface: 'full', frames }}
      isAutoPlaying={isAutoPlaying}
    />,
    { wrapper: UiProvider },
  );
  fireEvent(screen.getByTestId('stage-area'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 450 } },
  });
}

function advanceClock(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

// For the whole file: switching timers between tests would drop Reanimated's pending frame.
jest.useFakeTimers();

test('playing reaches the second frame', async () => {
  renderPlayer(FRAMES);
  fireEvent.press(screen.getByRole('button', { name: 'Play animation' }));
  await advanceClock(6500);
  expect(screen.getByLabelText(/^Frame 2 of 2/)).toBeOnTheScreen();
});

test('a paused animation stays on its frame', async () => {
  renderPlayer(FRAMES, true);
  fireEvent.press(screen.getByRole('button', { name: 'Pause animation' }));
  await advanceClock(6500);
  expect(screen.getByLabelText(/^Frame 1 of 2/)).toBeOnTheScreen();
});

test('a higher speed reaches the second frame sooner', async () => {
  renderPlayer(FRAMES, true);
  fireEvent.press(screen.getByRole('button', { name: 'Speed 1×' }));
  await advanceClock(4500);
  expect(screen.getByLabelText(/^Frame 2 of 2/)).toBeOnTheScreen();
});

test('scrubbing pauses at the position of the finger', async () => {
  renderPlayer(FRAMES, true);
  fireEvent(screen.getByRole('adjustable'), 'layout', {
    nativeEvent: { layout: { width: 200, height: 44 } },
  });
  await advanceClock(50);
  fireGestureHandler(getByGestureTestId('scrubber-pan'), [
    { state: State.ACTIVE, x: 20 },
    { x: 150 },
  ]);
  await advanceClock(50);
  expect(screen.getByLabelText(/^Frame 2 of 2/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Play animation' })).toBeOnTheScreen();
});

test('a drawing in which nothing moves has no controls', () => {
  renderPlayer([{ shapes: [buildPlayer('a', 0.5, 0.5)] }]);
  expect(screen.queryByRole('adjustable')).toBeNull();
});
