import { mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { qrVideo } from './qr-video';
import { launchThriftyChromium } from './thrifty-chromium';

const folder = await mkdtemp(join(tmpdir(), 'attendance-camera-'));
const video = join(folder, 'view.y4m');

/** Chromium reads the file when the camera opens, and keeps the old one while it is open. */
export async function holdUpCode(payload: string | null) {
  await writeFile(`${video}.next`, qrVideo(payload));
  await rename(`${video}.next`, video);
}

await holdUpCode(null);

export const browser = await launchThriftyChromium([
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-video-capture=${video}`,
  // A context's next page then finds the app's code compiled.
  '--process-per-site',
]);

globalThis.closeWithWorker.push(async () => {
  await browser.close();
  await rm(folder, { recursive: true });
});
