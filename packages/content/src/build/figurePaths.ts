import { icons as iconSet } from '@iconify-json/game-icons';
import { INTERFACE_FIGURES, type FigurePaths } from '@tableside/core/art';
import { listGameSystems } from '@tableside/core/gameSystems';

const SINGLE_PATH_PATTERN = /^<path fill="currentColor" d="([^"]+)"\/>$/;

function getFigurePath(figure: string): string {
  const pathData = iconSet.icons[figure]?.body.match(SINGLE_PATH_PATTERN)?.[1];
  if (pathData === undefined) {
    throw new RangeError(`figure "${figure}" is not a single-path icon in game-icons`);
  }
  return pathData;
}

/** Returns the paths of `packFigures` and of the figures that screens and game systems name. */
export function collectFigurePaths(packFigures: readonly string[]): FigurePaths {
  const systemFigures = listGameSystems().flatMap((system) => [
    system.emblem.figure,
    ...system.coverArtOptions.figures,
    ...system.characterArtOptions.figures,
  ]);
  const figures = [...INTERFACE_FIGURES, ...systemFigures, ...packFigures].sort();
  return Object.fromEntries(figures.map((figure) => [figure, getFigurePath(figure)]));
}
