import { addTestMonsters, createTestScene, createTestStroke } from '@tableside/test';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillField, pressControl, pressHardwareBack } from '../../testing/index.ts';
import {
  dragPointer,
  getElements,
  HORIZONTAL_LINE,
  listStrokeSpans,
  renderLiveCanvas,
} from './testing/canvasActions.ts';

/** Draws `HORIZONTAL_LINE`, and returns the display once it shows the stroke. */
async function renderCanvasWithStroke() {
  const display = await renderLiveCanvas();
  await dragPointer(HORIZONTAL_LINE);
  await waitFor(() => expect(getElements(display)).toHaveLength(1));
  return display;
}

async function addText(text) {
  await pressControl('Text');
  await dragPointer([{ x: 195, y: 422 }]);
  await fillField('Text on the scene', text);
  await pressControl('Save');
}

test('acceptance 2: a stroke appears on the paired display', async () => {
  const display = await renderLiveCanvas();

  await dragPointer(HORIZONTAL_LINE);

  await waitFor(() => expect(getElements(display)).toMatchObject([{ type: 'stroke' }]));
});

test('acceptance 3: Blank removes the drawing until it is turned off', async () => {
  const display = await renderCanvasWithStroke();

  await pressControl('Blank', 'switch');
  await waitFor(() => expect(display.getView()).toMatchObject({ isBlanked: true, scene: null }));

  await pressControl('Blank', 'switch');
  await waitFor(() => expect(getElements(display)).toHaveLength(1));
});

test('a stroke has the selected colour', async () => {
  const display = await renderLiveCanvas();

  await pressControl('Colour');
  await pressControl('Red', 'radio');
  await dragPointer(HORIZONTAL_LINE);

  await waitFor(() => expect(getElements(display)[0].color).toBe('#b3301f'));
});

test('the eraser removes the stroke that it crosses', async () => {
  const display = await renderCanvasWithStroke();

  await pressControl('Eraser');
  await dragPointer([
    { x: 150, y: 350 },
    { x: 150, y: 500 },
  ]);

  await waitFor(() => expect(getElements(display)).toEqual([]));
});

test('Undo removes the last stroke', async () => {
  const display = await renderCanvasWithStroke();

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
  const display = await renderCanvasWithStroke();
  await pressControl('Undo drawing');
  await waitFor(() => expect(getElements(display)).toEqual([]));

  await pressControl('Redo drawing');

  await waitFor(() => expect(getElements(display)).toHaveLength(1));
});

test('a text appears on the display', async () => {
  const display = await renderLiveCanvas();

  await addText('Guard Hall');

  await waitFor(() =>
    expect(display.getView().scene.overlay.texts).toMatchObject([{ text: 'Guard Hall' }]),
  );
});

test('Delete removes the selected stroke', async () => {
  const display = await renderCanvasWithStroke();
  await pressControl('Select');
  await dragPointer([{ x: 150, y: 422 }]);

  await pressControl('Delete');

  await waitFor(() => expect(getElements(display)).toEqual([]));
});

test('a fog rectangle reveals only its part of a covered stroke', async () => {
  const display = await renderCanvasWithStroke();
  await pressControl('Fog');
  await pressControl('Cover all');

  await dragPointer([
    { x: 50, y: 350 },
    { x: 195, y: 500 },
  ]);

  await waitFor(() => expect(listStrokeSpans(display)).toEqual([170]));
});

test('Undo takes Cover all off a live scene after a confirmation', async () => {
  const display = await renderCanvasWithStroke();
  await pressControl('Fog');
  await pressControl('Cover all');
  await waitFor(() => expect(getElements(display)).toEqual([]));

  await pressControl('Undo drawing');
  await pressControl('Undo and show');

  await waitFor(() => expect(getElements(display)).toHaveLength(1));
});

test('Redo clears the fog of a live scene again after a confirmation', async () => {
  const display = await renderCanvasWithStroke();
  await pressControl('Fog');
  await pressControl('Cover all');
  await pressControl('Clear fog');
  await pressControl('Clear all fog');
  await pressControl('Undo drawing');
  await waitFor(() => expect(getElements(display)).toEqual([]));

  await pressControl('Redo drawing');
  await pressControl('Redo and show');

  await waitFor(() => expect(getElements(display)).toHaveLength(1));
});

test('the GM sees a covered text in white', async () => {
  await renderLiveCanvas();
  await addText('Trapdoor');

  await pressControl('Fog');
  await pressControl('Cover all');

  await waitFor(() => expect(screen.getByText('Trapdoor')).toHaveStyle({ color: '#ffffff' }));
});

test('the grid can be moved on the map although the palette was open', async () => {
  const display = await renderLiveCanvas();
  await pressControl('Colour');
  await pressControl('Grid and background');
  await pressControl('Align on the map');

  await pressControl('Move grid right');

  await waitFor(() =>
    expect(display.getView().scene.properties.grid.origin).toEqual({ x: 5, y: 0 }),
  );
});

test('Cancel, or the back button on Android, discards an unfinished polygon', async () => {
  await renderLiveCanvas();
  await pressControl('Fog');
  await pressControl('Polygon', 'radio');
  await dragPointer([{ x: 100, y: 422 }]);
  await screen.findByText('Tap each corner.');

  await (Platform.OS === 'android' ? pressHardwareBack() : pressControl('Cancel'));

  expect(await screen.findByRole('radio', { name: 'Polygon' })).toBeOnTheScreen();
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

test('a new scene opens with the pen selected', async () => {
  await renderLiveCanvas();
  await pressControl('Eraser');
  await pressControl('Scenes: Test Scene');

  await pressControl('New scene');

  expect(await screen.findByRole('button', { name: 'Pen', selected: true })).toBeOnTheScreen();
});

test('deleting the live scene removes it from the display', async () => {
  const display = await renderLiveCanvas();
  await pressControl('Scenes: Test Scene');
  await pressControl('Options for Test Scene');
  await pressControl('Delete');

  await pressControl('Delete scene');

  await waitFor(() => expect(display.getView().scene).toBeNull());
});
