import { importImage, type ImageUsage, type ImportedImage } from '@tableside/core/images';
import type { ReactNode } from 'react';
import { useServices } from '../hooks/index.ts';
import { ImagePickerButtons } from './ImagePickerButtons.tsx';

interface ImageImportButtonsProps {
  usage: ImageUsage;
  onImport: (image: ImportedImage) => void;
}

/** Imports a picture from the camera or the photo library. */
export function ImageImportButtons({ usage, onImport }: ImageImportButtonsProps): ReactNode {
  const services = useServices();
  return <ImagePickerButtons onPick={(uri) => importImage(services, uri, usage).then(onImport)} />;
}
