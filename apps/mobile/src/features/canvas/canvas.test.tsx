import { addTestMonsters, createTestScene, createTestStroke } from '@tableside/test';
import { act, screen, waitFor } from '@testing-library/react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import {
  createGestureController,
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { fillField, pressControl, renderApp } from '../../testing/index.ts';

const STYLUS = { pointerType: PointerType.STYLUS, stylusData: { pressure: 0.8 } };
const FINGER = { pointerType: PointerType.TOUCH };
/** The values of Gesture Handler's TouchEventType, which it does not export. */
const TOUCH_EVENT_TYPES = { down: 1, move: 2, up: 3 };

const HORIZONTAL_LINE = [
  { x: 100, y: 422 },
  { x: 200, y: 422 },
  { x: 300, y: 422 },
];

async function renderLiveCanvas(options = {}) {
  const app = await renderApp({
    initialTab: 'Canvas',
    seedData: (core, campaign) => createTestScene(core, campaign, { live: true }),
    ...options,
  });
  await screen.findByLabelText('Drawing surface');
  return app.joinTable();
}

async function dragPointer([firstSample, ...laterSamples]) {
  await act(() =>
    fireGestureHandler(getByGestureTestId('canvasTool'), [
      { state: State.BEGAN, ...firstSample },
      { state: State.ACTIVE, ...firstSample },
      ...laterSamples,
      { state: State.END },
    ]),
  );
}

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

/** The stroke's width on the scene. At the initial zoom, `HORIZONTAL_LINE` is 366 units wide. */
function getStrokeSpan({ points }) {
  return Math.round(points.at(-1)[0] - points[0][0]);
}

function getElements(display) {
  return display.getView().scene.content.elements;
}

test('acceptance 2: a stroke appears on the paired display', async () => {
  const display = await renderLiveCanvas();

  await dragPointer(HORIZONTAL_LINE);

  await waitFor(() => expect(getElements(display)).toMatchObject([{ type: 'stroke' }]));
});

test('acceptance 3: Blank removes the drawing until it is turned off', async () => {
  const display = await renderLiveCanvas();
  await dragPointer(HORIZONTAL_LINE);

  await pressControl('Blank', 'switch');
  await waitFor(() => expect(display.getView()).toMatchObject({ isBlanked: true, scene: null }));

  await pressControl('Blank', 'switch');
  await waitFor(() => expect(display.getView().isBlanked).toBe(false));
  expect(getElements(display)).toHaveLength(1);
});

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

test('a stroke has the selected colour', async () => {
  const display = await renderLiveCanvas();

  await pressControl('Colour');
  await pressControl('Red', 'radio');
  await dragPointer(HORIZONTAL_LINE);

  await waitFor(() => expect(getElements(display)[0].color).toBe('#b3301f'));
});

test('the eraser removes the stroke that it crosses', async () => {
  const display = await renderLiveCanvas();
  await dragPointer(HORIZONTAL_LINE);
  await waitFor(() => expect(getElements(display)).toHaveLength(1));

  await pressControl('Eraser');
  await dragPointer([
    { x: 150, y: 350 },
    { x: 150, y: 500 },
  ]);

  await waitFor(() => expect(getElements(display)).toEqual([]));
});

test('Undo removes the last stroke', async () => {
  const display = await renderLiveCanvas();
  await dragPointer(HORIZONTAL_LINE);
  await waitFor(() => expect(getElements(display)).toHaveLength(1));

  await pressControl('Undo drawing');

  await waitFor(() => expect(getElements(display)).toEqual([]));
});

test('turning Live off removes the scene from the display', async () => {
  const display = await renderLiveCanvas();

  await pressControl('Live', 'switch');

  await waitFor(() => expect(display.getView().scene).toBeNull());
});

test('drawing opens the unlock sheet after the trial expires', async () => {
  await renderLiveCanvas({ trialDay: 8 });

  await dragPointer(HORIZONTAL_LINE);

  expect(await screen.findByRole('heading', { name: 'Unlock Tableside' })).toBeOnTheScreen();
});

test('Redo restores an undone stroke', async () => {
  const display = await renderLiveCanvas();
  await dragPointer(HORIZONTAL_LINE);
  await pressControl('Undo drawing');

  await pressControl('Redo drawing');

  await waitFor(() => expect(getElements(display)).toHaveLength(1));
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

test('a pinch zooms the GM’s canvas without moving the display', async () => {
  const display = await renderLiveCanvas();

  await pinchCanvas(2);
  await dragPointer(HORIZONTAL_LINE);

  await waitFor(() => expect(getElements(display).map(getStrokeSpan)).toEqual([183]));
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

test('a text appears on the display', async () => {
  const display = await renderLiveCanvas();
  await pressControl('Text');
  await dragPointer([{ x: 195, y: 422 }]);

  await fillField('Text on the scene', 'Guard Hall');
  await pressControl('Save');

  await waitFor(() =>
    expect(display.getView().scene.overlay.texts).toMatchObject([{ text: 'Guard Hall' }]),
  );
});

test('Delete removes the selected stroke', async () => {
  const display = await renderLiveCanvas();
  await dragPointer(HORIZONTAL_LINE);
  await waitFor(() => expect(getElements(display)).toHaveLength(1));
  await pressControl('Select');
  await dragPointer([{ x: 150, y: 422 }]);

  await pressControl('Delete');

  await waitFor(() => expect(getElements(display)).toEqual([]));
});

test('a fog rectangle reveals only its part of a covered stroke', async () => {
  const display = await renderLiveCanvas();
  await dragPointer(HORIZONTAL_LINE);
  await pressControl('Fog');
  await pressControl('Cover all');

  await dragPointer([
    { x: 50, y: 350 },
    { x: 195, y: 500 },
  ]);

  await waitFor(() => expect(getElements(display).map(getStrokeSpan)).toEqual([170]));
});

test('Place tokens adds a token for each combatant in one tap', async () => {
  await renderLiveCanvas({
    async seedData(core, campaign) {
      await createTestScene(core, campaign, { live: true });
      await addTestMonsters(core, campaign, ['dnd5e:goblin', 'dnd5e:goblin']);
    },
  });

  await pressControl('Place tokens');

  expect(await screen.findAllByLabelText(/^Goblin [12] token$/)).toHaveLength(2);
});

test('drawing on a second scene leaves the live one on the display', async () => {
  const display = await renderLiveCanvas({
    async seedData(core, campaign) {
      const editor = await createTestScene(core, campaign, { live: true });
      await editor.beginEdit().commit([createTestStroke('wall')]);
    },
  });
  await pressControl('Scenes: Test Scene');
  await pressControl('New scene');
  await screen.findByRole('button', { name: 'Scenes: Scene 2' });

  await dragPointer(HORIZONTAL_LINE);

  await screen.findByRole('button', { name: 'Undo drawing', disabled: false });
  expect(getElements(display)).toMatchObject([{ id: 'wall' }]);
});

test('deleting the live scene removes it from the display', async () => {
  const display = await renderLiveCanvas();
  await pressControl('Scenes: Test Scene');
  await pressControl('Options for Test Scene');
  await pressControl('Delete');

  await pressControl('Delete scene');

  await waitFor(() => expect(display.getView().scene).toBeNull());
});
