export const PALETTE_IDS = [
  'azure',
  'bone',
  'copper',
  'crimson',
  'ember',
  'forest',
  'frost',
  'gold',
  'moss',
  'rose',
  'shadow',
  'slate',
  'teal',
  'violet',
] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

export const BACKDROP_IDS = [
  'cavern',
  'city',
  'crypt',
  'desert',
  'forest',
  'mountains',
  'plains',
  'reef',
  'sea',
  'shore',
  'sky',
  'swamp',
  'volcano',
] as const;
export type BackdropId = (typeof BACKDROP_IDS)[number];

/** Describes a portrait and its illustration. */
export interface Art {
  /** The name of a game-icons figure. */
  figure: string;
  palette: PaletteId;
  backdrop: BackdropId;
  /** Varies the backdrop's details. */
  seed: number;
  /** The `FileStore` path of an imported image that replaces the figure and backdrop. */
  imagePath: string | null;
}

/** SVG path data in a 512 × 512 view box, by figure name. */
export type FigurePaths = Readonly<Record<string, string>>;
