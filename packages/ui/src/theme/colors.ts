/** Appends an alpha channel to `color`, which has the form "#rrggbb". `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alphaHex = Math.round(opacity * 255).toString(16);
  return color + alphaHex.padStart(2, '0');
}
