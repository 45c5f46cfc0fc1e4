import type { BackdropId, PaletteId } from '@tableside/core/art';

export type ArtEntry = readonly [figure: string, palette: PaletteId, backdrop: BackdropId];

/** Art by monster name. */
export type ArtTable = Readonly<Record<string, ArtEntry>>;
