import type { Unsubscribe } from './system.ts';

/** A file outside the `FileStore`. Its URI may expire when the app exits. */
export interface ExternalFile {
  uri: string;
  name: string;
  mimeType: string | null;
  byteLength: number;
  readBytes(): Promise<Uint8Array>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export type ImageSource = 'camera' | 'library';

/** Only the camera needs a permission. */
export type ImagePickerResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'permissionDenied' };

export interface ImagePicker {
  readonly availableSources: readonly ImageSource[];
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
}

export interface DocumentPicker {
  /** Returns an empty array if the user cancels. */
  pickDocuments(options: { allowsMultiple: boolean }): Promise<ExternalFile[]>;
}

export interface ImageSize {
  width: number;
  height: number;
}

export type ImageFormat = 'jpeg' | 'png';

/** A bitmap with its EXIF orientation applied, so `width` and `height` are the upright size. */
export interface DecodedImage extends ImageSize {
  hasTransparency: boolean;
  /** Scales the bitmap to `size` and encodes it without metadata. `quality` is 0 to 1. */
  encode(size: ImageSize, format: ImageFormat, quality: number): Promise<Uint8Array>;
  release(): void;
}

export interface ImageCodec {
  /** Rejects if `uri` is not an image that this device can decode. */
  decode(uri: string): Promise<DecodedImage>;
}

export interface IncomingShares {
  /**
   * Calls `onFiles` once for each share, including one that launched the app, and `onFailure` once
   * for each share that has an unreadable file.
   */
  subscribe(onFiles: (files: ExternalFile[]) => void, onFailure: () => void): Unsubscribe;
}

/** `unknown` is the outcome on a platform that does not report one. */
export type ShareOutcome = 'shared' | 'dismissed' | 'unknown';

export interface ShareSheet {
  /** Offers the exported archive at `relativePath` to other apps, or saves it on a desktop. */
  shareFile(relativePath: string, mimeType: string): Promise<ShareOutcome>;
}
