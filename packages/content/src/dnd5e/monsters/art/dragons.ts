import type { BackdropId, PaletteId } from '@tableside/core/art';
import type { ArtTable } from './artTable.ts';

/** The figure shows a dragon's age, the palette its colour and the backdrop its habitat. */
function createDragonArt(color: string, palette: PaletteId, backdrop: BackdropId): ArtTable {
  return {
    [`${color} Dragon Wyrmling`]: ['sea-dragon', palette, backdrop],
    [`Young ${color} Dragon`]: ['wyvern', palette, backdrop],
    [`Adult ${color} Dragon`]: ['dragon-head', palette, backdrop],
    [`Ancient ${color} Dragon`]: ['spiked-dragon-head', palette, backdrop],
  };
}

export const DRAGON_ART: ArtTable = {
  ...createDragonArt('Black', 'shadow', 'swamp'),
  ...createDragonArt('Blue', 'azure', 'desert'),
  ...createDragonArt('Brass', 'bone', 'desert'),
  ...createDragonArt('Bronze', 'teal', 'shore'),
  ...createDragonArt('Copper', 'copper', 'mountains'),
  ...createDragonArt('Gold', 'gold', 'plains'),
  ...createDragonArt('Green', 'forest', 'forest'),
  ...createDragonArt('Red', 'crimson', 'volcano'),
  ...createDragonArt('Silver', 'slate', 'sky'),
  ...createDragonArt('White', 'frost', 'mountains'),
};
