export * from './decodePhoto.ts';
export * from './readPrintedPage.ts';
