import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { viewDocument } from '@react-native-documents/viewer';
import Share, { type ShareOptions } from 'react-native-share';
import type { ShareOutcome, Sharing } from '../../services/sharing';
import { convertPathToUri } from './fileUris';

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

export function createDeviceSharing(): Sharing {
  return {
    shareText: (text) => openShareSheet({ message: text }),
    shareFile: (path, mimeType) =>
      openShareSheet({ url: convertPathToUri(path), type: mimeType ?? undefined }),
    async openDocument(path, mimeType, title) {
      const uri = convertPathToUri(path);
      await viewDocument({ uri, mimeType: mimeType ?? undefined, headerTitle: title });
    },
    async saveImageToPhotos(path) {
      await CameraRoll.saveAsset(convertPathToUri(path), { type: 'photo' });
    },
  };
}
