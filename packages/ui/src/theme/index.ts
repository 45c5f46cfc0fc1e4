export * from './colors.ts';
export * from './fonts.ts';
export * from './ThemeProvider.tsx';
export * from './themes.ts';
