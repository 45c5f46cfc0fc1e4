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
    'shark-fin',
  ],
  palettes: ['teal', 'crimson', 'azure', 'moss', 'ember'],
  backdrops: ['sea'],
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
    'swordwoman',
    'bandit',
    'beard',
    'voodoo-doll',
    'pirate-coat',
    'cultist',
    'monkey',
    'mermaid',
    'brute',
    'witch-face',
  ],
  palettes: PALETTE_IDS,
  backdrops: ['sea', 'shore'],
};
