import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

export type SharedFile = { fileName: string } &
  // Bytes, because decoding a CSV file as text would drop its byte order mark.
  (
    | { type: 'csv'; bytes: Uint8Array<ArrayBuffer> }
    // `uri` is the result of react-native-view-shot's `captureRef`.
    | { type: 'png'; uri: string }
  );

/** Both methods open the system share sheet, and resolve also when the user dismisses it. */
export interface Sharing {
  shareText(message: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceSharing: Sharing = {
  // expo-sharing accepts files only.
  async shareText(message) {
    await Share.share({ message });
  },

  async shareFile(sharedFile) {
    const file = new File(Paths.cache, sharedFile.fileName.replace(/[\\/:*?"<>|#%]/g, '_'));
    file.create({ overwrite: true });
    file.write(sharedFile.type === 'csv' ? sharedFile.bytes : await readCapture(sharedFile.uri));
    await shareAsync(file.uri, FILE_TYPES[sharedFile.type]);
  },
};

/** On iOS, `captureRef` returns a path without a scheme. */
function readCapture(uri: string): Promise<Uint8Array> {
  return new File(uri.startsWith('/') ? `file://${uri}` : uri).bytes();
}
