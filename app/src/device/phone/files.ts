import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Files } from '../ports';

const SHARED = 'shared';
/** Where expo-document-picker copies a file to, on both systems. */
const PICKED = 'DocumentPicker';

function erased(name: string): Directory {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  return folder;
}

export const files: Files = {
  async share({ name, mediaType, bytes }) {
    // The app that receives a file may read it after the sheet has closed, so each share clears
    // the one before.
    const folder = erased(SHARED);
    folder.create();
    const file = new File(folder, name);
    file.create();
    file.write(bytes);
    await shareAsync(file.uri, { mimeType: mediaType.split(';')[0] });
  },

  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },

  async pick(mediaTypes) {
    const { assets } = await getDocumentAsync({ type: [...mediaTypes] });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, read: () => file.bytes() };
  },

  async eraseCopies() {
    [SHARED, PICKED].forEach(erased);
  },

  async print(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // How iOS says that the dialog was closed without printing.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};
