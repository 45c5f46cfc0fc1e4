import { PALETTE_IDS, type Art, type ArtOptions } from '../../art/index.ts';

export const DND5E_EMBLEM: Art = {
  figure: 'dragon-head',
  palette: 'violet',
  backdrop: 'forest',
  seed: 5,
  imagePath: null,
};

export const DND5E_COVER_ART: ArtOptions = {
  figures: [
    'dragon-head',
    'elven-castle',
    'wyvern',
    'evil-tower',
    'griffin-symbol',
    'spiked-dragon-head',
    'crowned-skull',
    'sword-in-stone',
    'werewolf',
    'unicorn',
    'pegasus',
    'grim-reaper',
    'mounted-knight',
  ],
  palettes: ['violet', 'forest', 'ember', 'azure', 'crimson', 'gold'],
  backdrops: ['forest', 'mountains', 'city', 'crypt', 'plains'],
};

export const DND5E_CHARACTER_ART: ArtOptions = {
  figures: [
    'rogue',
    'dwarf-face',
    'wizard-face',
    'woman-elf-face',
    'barbarian',
    'visored-helm',
    'hooded-assassin',
    'bowman',
    'monk-face',
    'witch-face',
    'swordwoman',
    'orc-head',
    'elf-helmet',
    'viking-head',
    'cowled',
    'lyre',
    'sun-priest',
    'warlock-hood',
    'black-knight-helm',
    'fairy',
    'lizardman',
    'hooded-figure',
    'nun-face',
    'old-king',
  ],
  palettes: PALETTE_IDS,
  backdrops: ['forest', 'mountains', 'city', 'plains'],
};
