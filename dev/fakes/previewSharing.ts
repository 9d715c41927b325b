import { deviceSharing, type Sharing } from '@hanewa/mobile/adapters/sharing';
import { showToast } from '@hanewa/mobile/utils/toast';
import { setStringAsync } from 'expo-clipboard';

/** A desktop browser has no share sheet: text goes to the clipboard, and files are downloaded. */
const browserSharing: Sharing = {
  async shareText(message) {
    await setStringAsync(message);
    showToast(message, 'info');
  },

  async shareFile(file) {
    const link = document.createElement('a');
    link.download = file.fileName;
    link.href = file.type === 'csv' ? URL.createObjectURL(new Blob([file.bytes])) : file.uri;
    link.click();
  },
};

export const previewSharing = typeof document === 'undefined' ? deviceSharing : browserSharing;
