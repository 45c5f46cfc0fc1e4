import { createTestScene } from '@tableside/test';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { pressControl, renderApp } from '../../testing/index.ts';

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
