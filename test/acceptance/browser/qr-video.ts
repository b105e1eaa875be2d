import { encode } from 'uqr';

const SIDE = 480;

/** A one-frame video for Chromium's fake camera: a QR code, or a blank wall. */
export function qrVideo(payload: string | null) {
  const modules = payload === null ? [[false]] : encode(payload, { border: 6 }).data;
  const moduleAt = (pixel) => Math.floor((pixel * modules.length) / SIDE);
  const brightness = Uint8Array.from({ length: SIDE * SIDE }, (_, index) =>
    modules[moduleAt(Math.floor(index / SIDE))][moduleAt(index % SIDE)] ? 16 : 235,
  );
  const noColour = Buffer.alloc((SIDE * SIDE) / 2, 128);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    noColour,
  ]);
}
