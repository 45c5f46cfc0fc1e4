export * from './chat.ts';
export * from './encodeUpload.ts';
export * from './readJpegSize.ts';
