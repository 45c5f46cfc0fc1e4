import { getBounds, type DrawnElement, type Point } from '@tableside/core/drawing';
import { createTestScene, type TestClient } from '@tableside/test';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderApp } from '../../../testing/index.ts';

/** At the initial zoom, it spans 366 scene units. */
export const HORIZONTAL_LINE = [
  { x: 100, y: 422 },
  { x: 200, y: 422 },
  { x: 300, y: 422 },
];

/** Opens a live scene on the Canvas tab, and returns a paired display. */
export async function renderLiveCanvas(
  options: Parameters<typeof renderApp>[0] = {},
): Promise<TestClient> {
  const app = await renderApp({
    initialTab: 'Canvas',
    seedData: (core, campaign) => createTestScene(core, campaign, { live: true }),
    ...options,
  });
  await screen.findByLabelText('Drawing surface');
  // An effect registers the gesture after the surface has rendered.
  await waitFor(() => getByGestureTestId('canvasTool'));
  return app.joinTable();
}

export async function dragPointer([firstSample, ...laterSamples]: Point[]): Promise<void> {
  const gesture = await waitFor(() => getByGestureTestId('canvasTool'));
  await act(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, ...firstSample },
      { state: State.ACTIVE, ...firstSample },
      ...laterSamples,
      { state: State.END },
    ]),
  );
}

export function getElements(display: TestClient): readonly DrawnElement[] | undefined {
  return display.getView().scene?.content.elements;
}

/** Returns the horizontal extent of each stroke on `display`, in scene units. */
export function listStrokeSpans(display: TestClient): number[] | undefined {
  return getElements(display)
    ?.filter((element) => element.type === 'stroke')
    .map(({ points }) => Math.round(getBounds(points).width));
}
