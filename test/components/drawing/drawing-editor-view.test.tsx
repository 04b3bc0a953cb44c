import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { type Gesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { DrawingEditorView } from '@/components/drawing/editor/drawing-editor-view';
import type { Shape } from '@/contracts/api.gen';
import { LIMITS } from '@/contracts/limits.gen';
import { getSurfaceCanvasSize } from '@/domain/drawing/canvas';
import { createShapeElements } from '@/domain/drawing/shape-elements';

import { buildDrawingBody } from '../../support/builders';
import { renderScreen } from '../../support/render-screen';
import { buildPlayer } from '../../support/shapes';

// Every render of a shape calls createShapeElements once.
jest.mock('@/domain/drawing/shape-elements', () => {
  const actual = jest.requireActual('@/domain/drawing/shape-elements');
  return { ...actual, createShapeElements: jest.fn(actual.createShapeElements) };
});

// Jest's ScrollView has no native tag, which Reanimated reports for the frame strip.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const SPEC = { sport: 'soccer', surface: 'full' } as const;
const CANVAS_SIZE = getSurfaceCanvasSize(SPEC, 'upright');
const CENTER = { x: CANVAS_SIZE.width / 2, y: CANVAS_SIZE.height / 2 };
const striker = buildPlayer('striker', 0.5, 0.5, { label: '9' });
const otherShapes = Array.from({ length: LIMITS.frameShapeMaxCount - 1 }, (_, index) =>
  buildPlayer(`p${index}`, 0.1, index / 200),
);

async function renderEditor(shapes: Shape[], title = 'Rondo') {
  const body = buildDrawingBody({ ...SPEC, title, frames: [{ shapes }] });
  const itemEditor = {
    itemId: 'item',
    isNew: false,
    hasDraft: false,
    query: { data: body, error: null, fetchStatus: 'idle', refetch: jest.fn() } as const,
    updateBody: jest.fn(),
    saveBody: jest.fn(async () => true),
    discardDraft: jest.fn(async () => {}),
  };
  const onClose = jest.fn();
  await renderScreen(
    <NavigationContainer>
      <DrawingEditorView
        initialBody={body}
        itemEditor={itemEditor}
        onSaved={jest.fn()}
        onClose={onClose}
      />
    </NavigationContainer>,
  );
  for (const testId of ['board-stage', 'board-canvas'])
    fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout: CANVAS_SIZE } });
  const getShapes = (): Shape[] => itemEditor.updateBody.mock.lastCall[0].frames[0].shapes;
  return { itemEditor, onClose, getShapes };
}

/** Sends one event, so that React renders between events as it does under a finger. */
function sendDragEvent(
  name: 'onBegin' | 'onChange' | 'onTouchesDown' | 'onEnd' | 'onFinalize',
  event: object,
) {
  const { handlers } = getByGestureTestId('canvas-drag') as ReturnType<typeof Gesture.Pan>;
  act(() => handlers[name]?.(event as never, true as never));
}

function beginDragFromCenter() {
  sendDragEvent('onBegin', CENTER);
  for (const offset of [10, 20, CANVAS_SIZE.width / 4])
    sendDragEvent('onChange', { x: CENTER.x + offset, y: CENTER.y });
  return {
    addSecondFinger: () => sendDragEvent('onTouchesDown', { numberOfTouches: 2 }),
    liftFinger: () => {
      sendDragEvent('onEnd', {});
      sendDragEvent('onFinalize', {});
    },
  };
}

async function tapCenter() {
  // Every touch begins the drag gesture, whether or not it activates.
  sendDragEvent('onBegin', CENTER);
  await act(async () =>
    fireGestureHandler(getByGestureTestId('canvas-tap'), [{ state: State.END, ...CENTER }]),
  );
}

/** Gesture handlers receive the new tool in a microtask, hence the asynchronous act(). */
async function pickTool(name: string) {
  await act(async () => fireEvent.press(screen.getByRole('radio', { name })));
}

function runAccessibilityAction(actionName: string) {
  fireEvent(screen.getByLabelText(/^Drawing area/), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('dragging a marker in a 200-shape frame renders no other shape', async () => {
  await renderEditor([...otherShapes, striker]);
  jest.mocked(createShapeElements).mockClear();
  beginDragFromCenter().liftFinger();
  const renderedIds = jest.mocked(createShapeElements).mock.calls.map(([{ id }]) => id);
  expect(renderedIds).toContain('striker');
  expect(otherShapes.filter(({ id }) => renderedIds.includes(id))).toEqual([]);
});

test('a drag moves the marker under the finger', async () => {
  const { getShapes } = await renderEditor([striker]);
  beginDragFromCenter().liftFinger();
  expect(getShapes()).toEqual([{ ...striker, y: 0.75 }]);
});

test('a drag is one undo step', async () => {
  const { getShapes } = await renderEditor([striker]);
  beginDragFromCenter().liftFinger();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(getShapes()).toEqual([striker]);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a drag in the first frame also moves the marker in the second', async () => {
  const { itemEditor } = await renderEditor([striker]);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Next frame' })));
  await act(async () => fireEvent.press(screen.getByLabelText(/^Frame 1/)));
  beginDragFromCenter().liftFinger();
  expect(itemEditor.updateBody.mock.lastCall[0].frames[1].shapes).toEqual([
    { ...striker, y: 0.75 },
  ]);
});

test('a second finger cancels a stroke', async () => {
  const { getShapes } = await renderEditor([]);
  await pickTool('Arrows');
  const drag = beginDragFromCenter();
  drag.addSecondFinger();
  drag.liftFinger();
  expect(getShapes()).toEqual([]);
});

test('two fingers pan a zoomed canvas without a pinch', async () => {
  const { getShapes } = await renderEditor([]);
  await act(async () => runAccessibilityAction('Zoom in'));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('viewport-pan'), [
      { state: State.ACTIVE, translationX: 0 },
      { translationX: -CANVAS_SIZE.width / 2 },
    ]),
  );
  await tapCenter();
  expect(getShapes()).toMatchObject([{ x: 0.5, y: 0.75 }]);
});

test('a full frame refuses another shape and names the limit', async () => {
  await renderEditor([...otherShapes, buildPlayer('last', 0.9, 0.9)]);
  await pickTool('Players');
  await tapCenter();
  expect(screen.getByText(/up to 200 shapes/)).toBeOnTheScreen();
});

test('a screen reader can select a player and draw an arrow from them', async () => {
  const { getShapes } = await renderEditor([striker]);
  await pickTool('Arrows');
  runAccessibilityAction('Select next shape');
  runAccessibilityAction('Add run');
  expect(getShapes()[1]).toMatchObject({ type: 'arrow', style: 'run', x: 0.5, y: 0.5 });
});

test('a screen reader can move the selected shape', async () => {
  const { getShapes } = await renderEditor([striker]);
  runAccessibilityAction('Select next shape');
  runAccessibilityAction('Move up');
  expect(getShapes()[0].x).toBeGreaterThan(0.5);
});

test('dismissing the note sheet keeps the typed text', async () => {
  const { getShapes } = await renderEditor([]);
  await pickTool('Notes');
  await pickTool('Text');
  await tapCenter();
  fireEvent.changeText(screen.getByLabelText('Text'), ' Head up ');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(getShapes()).toMatchObject([{ type: 'text', label: 'Head up' }]);
});

test('saving without a title asks for one', async () => {
  const { itemEditor } = await renderEditor([striker], '');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save drill' }));
  expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  expect(itemEditor.saveBody).not.toHaveBeenCalled();
});

test('the details button reads the title to a screen reader', async () => {
  await renderEditor([striker], 'Rondo');
  expect(screen.getByRole('button', { name: 'Edit details' })).toHaveAccessibilityValue({
    text: 'Rondo',
  });
});

test('details reach the draft as they are typed', async () => {
  const { itemEditor } = await renderEditor([striker]);
  fireEvent.press(screen.getByRole('button', { name: 'Edit details' }));
  fireEvent.changeText(screen.getByLabelText('Tags'), 'warm-up, passing');
  await waitFor(() =>
    expect(itemEditor.updateBody.mock.lastCall[0].tags).toEqual(['warm-up', 'passing']),
  );
});

test('closing with changes asks what to do with them', async () => {
  const { onClose } = await renderEditor([]);
  await tapCenter();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
