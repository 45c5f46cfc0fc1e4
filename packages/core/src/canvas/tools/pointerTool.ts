import type { Point } from '../../drawing/index.ts';
import { createId } from '../../random/index.ts';
import type { ToolContext, ToolGesture } from './toolContext.ts';

/** The pointer outlasts the touch, so that a client which skips states still receives a tap. */
const POINTER_DURATION_MS = 1_500;

export function startPointer({ editor, random, clock }: ToolContext, start: Point): ToolGesture {
  const id = createId(random);
  const move = ({ x, y }: Point): void => editor.setPointer({ id, x, y });

  function clearPointer(): void {
    if (editor.store.getState().content.pointer?.id === id) editor.setPointer(null);
  }

  move(start);
  return {
    move,
    finish: async () => void clock.setTimer(clearPointer, POINTER_DURATION_MS),
    cancel: clearPointer,
  };
}
