import type { SharedFile, Sharing } from '@hanewa/mobile/adapters/sharing';

export interface FakeSharing extends Sharing {
  sharedTexts: string[];
  sharedFiles: SharedFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedTexts: string[] = [];
  const sharedFiles: SharedFile[] = [];

  return {
    sharedTexts,
    sharedFiles,
    async shareText(message) {
      sharedTexts.push(message);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
