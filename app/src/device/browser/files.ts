import { MINUTE } from '@attendance/domain/calendar';
import type { Files } from '../ports';
import { print } from './print';

/** A desk has a share sheet too, but there people expect a download or the clipboard. */
async function offerShareSheet(data: ShareData): Promise<'shared' | 'cancelled' | 'unavailable'> {
  if (!matchMedia('(pointer: coarse)').matches || !navigator.canShare?.(data)) return 'unavailable';
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    // Browsers refuse the sheet when the tap was too long ago, as after a long export.
    return error instanceof DOMException && error.name === 'AbortError'
      ? 'cancelled'
      : 'unavailable';
  }
}

export const files: Files = {
  async share({ name, mediaType, bytes }) {
    const file = new File([bytes as Uint8Array<ArrayBuffer>], name, {
      type: mediaType.split(';')[0],
    });
    if ((await offerShareSheet({ files: [file] })) !== 'unavailable') return;
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  },

  async shareText(text) {
    const outcome = await offerShareSheet({ text });
    if (outcome !== 'unavailable') return outcome;
    await navigator.clipboard.writeText(text);
    return 'copied';
  },

  pick: (mediaTypes) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: mediaTypes.join(),
        hidden: true,
      });
      input.oncancel = input.onchange = () => {
        input.remove();
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                size: file.size,
                read: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      // iOS may drop the `change` of an input that is not in the document.
      document.body.append(input);
      input.click();
    }),

  print,
};
