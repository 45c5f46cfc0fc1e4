import { UserFacingError } from '@tableside/core/errors';
import { limitImageSize } from '@tableside/core/images';
import type { ImageSize } from '@tableside/core/services';
import type { QrScanner, QrScannerViewProps } from '@tableside/mobile/app';
import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from 'react';
import { loadBitmap, readPixels } from './bitmaps.ts';

const SCAN_INTERVAL_MS = 150;
const FRAME_EDGE_PX = 800;
/** A small size averages out the moiré in a photo of a screen; a large one resolves a distant code. */
const PHOTO_EDGES_PX = [800, 1600, 3200];
const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

function decodeQrCode(source: CanvasImageSource, size: ImageSize): string | null {
  // jsQR ignores alpha, so it would read a transparent background as black.
  return jsQR(readPixels(source, size, 'white'), size.width, size.height)?.data ?? null;
}

/** Resolves to null if there is no camera or the user refuses access. */
function openCamera(): Promise<MediaStream | null> {
  return navigator.mediaDevices
    .getUserMedia({ video: { facingMode: 'environment' } })
    .catch(() => null);
}

function closeCamera(stream: MediaStream | null): void {
  stream?.getTracks().forEach((track) => track.stop());
}

function CameraView({ onScan }: QrScannerViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  const scanFrame = useEffectEvent((video: HTMLVideoElement) => {
    if (video.readyState < video.HAVE_CURRENT_DATA) return;
    const frameSize = { width: video.videoWidth, height: video.videoHeight };
    const text = decodeQrCode(video, limitImageSize(frameSize, FRAME_EDGE_PX));
    if (text) onScan(text);
  });

  useEffect(() => {
    const video = videoRef.current;
    if (!video) return;
    const camera = openCamera();
    void camera.then((stream) => (video.srcObject = stream));
    const intervalId = setInterval(() => scanFrame(video), SCAN_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      void camera.then(closeCamera);
    };
  }, []);

  return <video ref={videoRef} style={VIDEO_STYLE} aria-hidden autoPlay muted playsInline />;
}

async function requestCameraAccess(): Promise<boolean> {
  const stream = await openCamera();
  closeCamera(stream);
  return stream !== null;
}

export const qrScanner: QrScanner = {
  requestCameraAccess,
  async checkCameraAccess() {
    const permission = await navigator.permissions.query({ name: 'camera' });
    // A computer without a camera can also have the permission.
    return permission.state === 'granted' && requestCameraAccess();
  },
  CameraView,
  async scanImage(uri) {
    const bitmap = await loadBitmap(uri).catch((cause: unknown) => {
      throw new UserFacingError('That photo could not be scanned. Choose another.', { cause });
    });
    try {
      for (const maxEdge of PHOTO_EDGES_PX) {
        const text = decodeQrCode(bitmap, limitImageSize(bitmap, maxEdge));
        if (text) return text;
      }
      return null;
    } finally {
      bitmap.close();
    }
  },
};
