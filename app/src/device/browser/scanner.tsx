import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import type { ScannerProps } from '../ports';
import { rememberedPermission } from './remembered-permission';

const FRAME_INTERVAL_MS = 120;
/** Enough for a code held at arm's length, and quick to search on a slow phone. */
const FRAME_WIDTH = 640;

export const cameraPermission = rememberedPermission('camera');

export const isRefusal = (error: unknown): boolean =>
  error instanceof DOMException && error.name === 'NotAllowedError';

export async function openCamera(): Promise<MediaStream> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    });
    cameraPermission.note(true);
    return stream;
  } catch (error) {
    if (isRefusal(error)) cameraPermission.note(false);
    throw error;
  }
}

export function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function captureFrame(video: HTMLVideoElement, canvas: HTMLCanvasElement): ImageData | undefined {
  if (video.readyState < video.HAVE_CURRENT_DATA || !video.videoWidth) return undefined;
  canvas.width = Math.min(FRAME_WIDTH, video.videoWidth);
  canvas.height = (canvas.width * video.videoHeight) / video.videoWidth;
  const context = canvas.getContext('2d', { willReadFrequently: true });
  context?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return context?.getImageData(0, 0, canvas.width, canvas.height);
}

export function Scanner({ torch, ...events }: ScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [torchTrack, setTorchTrack] = useState<MediaStreamTrack>();
  const onCode = useEffectEvent(events.onCode);
  const onReady = useEffectEvent(events.onReady);
  const onFailure = useEffectEvent(events.onFailure);

  useEffect(() => {
    const opening = openCamera();
    const canvas = document.createElement('canvas');
    let timer: ReturnType<typeof setInterval> | undefined;
    let isMounted = true;

    async function scan(): Promise<void> {
      // The service worker keeps the decoder with the rest of the app, so it loads offline too.
      const [stream, { default: decode }] = await Promise.all([opening, import('jsqr')]);
      const video = videoRef.current;
      if (!isMounted || !video) return;
      video.srcObject = stream;

      const withTorch = stream.getVideoTracks().find((track) => 'torch' in track.getSettings());
      setTorchTrack(withTorch);
      onReady({ hasTorch: Boolean(withTorch) });
      timer = setInterval(() => {
        const frame = captureFrame(video, canvas);
        const code =
          frame &&
          decode(frame.data, frame.width, frame.height, { inversionAttempts: 'dontInvert' });
        if (code?.data) onCode(code.data);
      }, FRAME_INTERVAL_MS);
    }

    scan().catch(() => isMounted && onFailure());
    return () => {
      isMounted = false;
      clearInterval(timer);
      opening.then(closeCamera, () => undefined);
    };
  }, []);

  useEffect(() => {
    torchTrack
      ?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
      .catch(() => undefined);
  }, [torchTrack, torch]);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
