/** Each weight is its own family, because Android selects no weight within a run-time font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  document: 'CrimsonPro_400Regular',
  documentItalic: 'CrimsonPro_400Regular_Italic',
  documentBold: 'CrimsonPro_700Bold',
  documentBoldItalic: 'CrimsonPro_700Bold_Italic',
  cinzel: 'Cinzel_700Bold',
  pirataOne: 'PirataOne_400Regular',
} as const;

export type FontFamily = (typeof FONT_FAMILIES)[keyof typeof FONT_FAMILIES];
