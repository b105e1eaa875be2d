import jsQR from 'jsqr';
import type { BrowserDriver } from './browser-driver';

const SIDE = 240;

/** What a camera would read off the screen. Only a dark code on a light ground will do. */
export async function readQr({ page }: BrowserDriver) {
  const photo = await page.getByRole('img', { name: 'QR code' }).screenshot();
  const pixels = await page.evaluate(
    async ([png, side]) => {
      const bytes = Uint8Array.from(atob(png), (character) => character.charCodeAt(0));
      const canvas = new OffscreenCanvas(side, side).getContext('2d');
      canvas.drawImage(await createImageBitmap(new Blob([bytes])), 0, 0, side, side);
      return canvas.getImageData(0, 0, side, side).data.join();
    },
    [photo.toString('base64'), SIDE],
  );
  const options = { inversionAttempts: 'dontInvert' } as const;
  return jsQR(Uint8ClampedArray.from(pixels.split(',')), SIDE, SIDE, options)?.data;
}
