import { PALETTE_IDS, type Art, type ArtOptions } from '../../art/index.ts';

export const PIRATE_BORG_EMBLEM: Art = {
  figure: 'galleon',
  palette: 'teal',
  backdrop: 'sea',
  seed: 7,
  imagePath: null,
};

export const PIRATE_BORG_COVER_ART: ArtOptions = {
  figures: [
    'galleon',
    'sea-serpent',
    'kraken-tentacle',
    'ship-wreck',
    'pirate-flag',
    'giant-squid',
    'lighthouse',
    'caravel',
    'pirate-skull',
    'anchor',
    'mermaid',
    'shark-jaws',
    'shooner-sailboat',
    'sea-dragon',
  ],
  palettes: ['teal', 'crimson', 'azure', 'ember', 'rose', 'violet'],
  backdrops: ['sea', 'shore'],
};

export const PIRATE_BORG_CHARACTER_ART: ArtOptions = {
  figures: [
    'pirate-captain',
    'eyepatch',
    'bandana',
    'pirate-hat',
    'pirate-hook',
    'parrot-head',
    'crossed-sabres',
    'blunderbuss',
    'saber-and-pistol',
    'crow-nest',
    'beard',
    'voodoo-doll',
    'pirate-coat',
    'cowled',
    'monkey',
    'mermaid',
    'pirate-skull',
    'witch-face',
  ],
  palettes: PALETTE_IDS,
  backdrops: ['sea', 'shore'],
};
