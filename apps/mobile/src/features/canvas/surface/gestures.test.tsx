import { listCorners } from '@tableside/core/drawing';
import { createTestScene } from '@tableside/test';
import { act, waitFor } from '@testing-library/react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { pressControl } from '../../../testing/index.ts';
import {
  dragPointer,
  getElements,
  HORIZONTAL_LINE,
  listStrokeSpans,
  renderLiveCanvas,
} from '../testing/canvasActions.ts';

const STYLUS = { pointerType: PointerType.STYLUS, stylusData: { pressure: 0.8 } };
const FINGER = { pointerType: PointerType.TOUCH };
/** The values of Gesture Handler's TouchEventType, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3, cancel: 4 };

/** The Jest utilities have no touch events, so this calls the handler that the native view calls. */
function emitTouch(eventName, touch) {
  const { handlerTag, detectorCallbacks } = getByGestureTestId('canvasTool');
  const eventType = TOUCH_EVENT_TYPES[eventName];
  detectorCallbacks.jsEventHandler({
    handlerTag,
    eventType,
    changedTouches: [touch],
    allTouches: [],
  });
}

/** Puts the first contact down. The returned controller continues its gesture. */
function pressPointer(sample) {
  const gesture = createGestureController('canvasTool');
  emitTouch('down', { id: 0, ...sample });
  gesture.begin(sample);
  gesture.activate(sample);
  return gesture;
}

async function pinchCanvas(scale) {
  const focus = { focalX: 195, focalY: 422 };
  await act(() =>
    fireGestureHandler(getByGestureTestId('canvasPinch'), [
      { state: State.BEGAN, scale: 1, ...focus },
      { state: State.ACTIVE, scale: 1, ...focus },
      { scale, ...focus },
      { state: State.END, scale, ...focus },
    ]),
  );
}

test('a stroke records the stylus pressure of each sample', async () => {
  const display = await renderLiveCanvas();

  await dragPointer([
    { x: 100, y: 422, stylusData: { pressure: 0.2 } },
    { x: 200, y: 422, stylusData: { pressure: 0.9 } },
  ]);

  await waitFor(() =>
    expect(getElements(display)[0].points.map((point) => point[2])).toEqual([0.2, 0.9]),
  );
});

test('a palm that rests during a stylus stroke leaves one stroke in an unmoved view', async () => {
  const display = await renderLiveCanvas();
  const gesture = pressPointer({ x: 100, y: 422, ...STYLUS });

  emitTouch('down', { id: 1, x: 300, y: 700 });
  await pinchCanvas(2);
  emitTouch('move', { id: 0, x: 300, y: 422 });
  gesture.update({ x: 300, y: 561, numberOfPointers: 2, ...STYLUS });
  emitTouch('up', { id: 0, x: 300, y: 422 });
  gesture.update({ x: 320, y: 700, numberOfPointers: 1 });
  gesture.end();

  const expectedPoints = [
    [786.3, 540, 0.8],
    [1151.9, 540, 0.8],
  ];
  await waitFor(() => expect(getElements(display)).toMatchObject([{ points: expectedPoints }]));
});

test('a finger leaves no mark after a stylus has been used', async () => {
  const display = await renderLiveCanvas();
  pressPointer({ x: 100, y: 422, ...STYLUS }).end();

  pressPointer({ x: 200, y: 422, ...FINGER }).end();
  pressPointer({ x: 300, y: 422, ...STYLUS }).end();

  await waitFor(() =>
    expect(getElements(display).map(({ points }) => points[0][0])).toEqual([786.3, 1151.9]),
  );
});

test('a second finger cancels the stroke that the first began', async () => {
  const display = await renderLiveCanvas();
  const gesture = pressPointer({ x: 100, y: 422, ...FINGER });
  await waitFor(() => expect(display.getView().scene.content.activeStroke).not.toBeNull());

  emitTouch('down', { id: 1, x: 200, y: 500 });
  gesture.end();

  await waitFor(() =>
    expect(display.getView().scene.content).toEqual({ elements: [], activeStroke: null }),
  );
});

test('a touch that the system cancels leaves no mark', async () => {
  const display = await renderLiveCanvas();
  const gesture = pressPointer({ x: 100, y: 422, ...FINGER });

  emitTouch('cancel', { id: 0, x: 100, y: 422 });
  gesture.end();
  await dragPointer(HORIZONTAL_LINE);

  await waitFor(() => expect(listStrokeSpans(display)).toEqual([366]));
});

test('a stylus stroke that the system interrupts is kept', async () => {
  const display = await renderLiveCanvas();
  const gesture = pressPointer({ x: 100, y: 422, ...STYLUS });

  emitTouch('cancel', { id: 0, x: 100, y: 422 });
  gesture.end();

  await waitFor(() => expect(getElements(display)).toHaveLength(1));
});

test('two fingers pan the GM’s canvas', async () => {
  const display = await renderLiveCanvas();

  await act(() =>
    fireGestureHandler(getByGestureTestId('canvasPan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: 100 },
      { state: State.END, translationX: 100 },
    ]),
  );
  await dragPointer([{ x: 295, y: 422 }]);

  await waitFor(() => expect(getElements(display)).toMatchObject([{ points: [[960, 540, 0.5]] }]));
});

test('a pinch zooms the GM’s canvas without moving the display', async () => {
  const display = await renderLiveCanvas();

  await pinchCanvas(2);
  await dragPointer(HORIZONTAL_LINE);

  await waitFor(() => expect(listStrokeSpans(display)).toEqual([183]));
  expect(display.getView().scene.properties.viewport).toEqual({
    x: 0,
    y: 0,
    width: 1920,
    height: 1080,
  });
});

test('Show this view moves the display to the GM’s zoom', async () => {
  const display = await renderLiveCanvas();
  await pinchCanvas(2);

  await pressControl('Display view');
  await pressControl(/Show this view/);

  await waitFor(() =>
    expect(display.getView().scene.properties.viewport.width).toBeCloseTo(356.5, 1),
  );
});

test('a phone opens a fogged scene on its revealed room', async () => {
  const vertices = listCorners({ x: 300, y: 400, width: 200, height: 200 });
  const fog = [
    { type: 'fog', id: 'all', mode: 'cover', region: { kind: 'all' } },
    { type: 'fog', id: 'room', mode: 'reveal', region: { kind: 'polygon', vertices } },
  ];
  const display = await renderLiveCanvas({
    async seedData(core, campaign) {
      const editor = await createTestScene(core, campaign, { live: true });
      await editor.applyEdit(() => fog);
    },
  });

  await dragPointer([{ x: 195, y: 422 }]);

  await waitFor(() => expect(getElements(display)).toMatchObject([{ points: [[400, 540, 0.5]] }]));
});
