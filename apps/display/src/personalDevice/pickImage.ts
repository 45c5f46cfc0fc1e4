import { encodeUpload, type UploadImage } from '@tableside/core/chat';
import type { ImageSize } from '@tableside/core/services';

function pickFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  // Safari on iOS does not reliably report a change of an input that is outside the document.
  document.body.append(input);

  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(input.files?.[0]);
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

async function encodeJpeg(
  image: HTMLImageElement,
  size: ImageSize,
  quality: number,
): Promise<Uint8Array> {
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas.getContext("2d") returned null');
  // JPEG has no alpha channel, and transparent pixels would become black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, size.width, size.height);

  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', quality),
  );
  if (!blob) throw new Error(`canvas.toBlob failed for ${size.width} × ${size.height} px`);
  return new Uint8Array(await blob.arrayBuffer());
}

/** Returns a downscaled copy without metadata, or null if the player chooses no file. */
export async function pickImage(): Promise<UploadImage | null> {
  const file = await pickFile();
  if (!file) return null;

  const image = Object.assign(new Image(), { src: URL.createObjectURL(file) });
  try {
    await image.decode();
    return await encodeUpload(image, (size, quality) => encodeJpeg(image, size, quality));
  } finally {
    URL.revokeObjectURL(image.src);
  }
}
