import { MAX_NAME_LENGTH } from '../../validation/index.ts';

/** Matches the names that cameras, clipboards and downloads generate. */
const GENERATED_NAME_PATTERN =
  /^(img|image|photo|pxl|dsc|screen ?shot|download|untitled)?([^\p{L}]*$| ?\d{4})|[\da-f]{12}/iu;

/** Returns `fileName` as the name of a scene, or undefined if it does not describe its map. */
export function formatMapName(fileName: string): string | undefined {
  const name = fileName
    .replace(/\.\w+$/, '')
    .replace(/[\s_]+/g, ' ')
    .slice(0, MAX_NAME_LENGTH)
    .trim();
  return GENERATED_NAME_PATTERN.test(name) ? undefined : name;
}
