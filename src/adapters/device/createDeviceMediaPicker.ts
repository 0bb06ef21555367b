import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { FileSystem } from '../../services/fileSystem';
import type { MediaPicker, PickResult } from '../../services/mediaPicker';
import { pickDeviceDocument } from './pickDeviceDocument';
import { pickDeviceMedia } from './pickDeviceMedia';

function convertRejection(pickResult: Promise<PickResult>): Promise<PickResult> {
  return pickResult.catch(() => ({ status: 'failed' }));
}

export function createDeviceMediaPicker(fileSystem: FileSystem): MediaPicker {
  function captureMedia(mediaType: 'photo' | 'video') {
    return pickDeviceMedia(fileSystem, () =>
      launchCamera({ mediaType, presentationStyle: 'fullScreen' }),
    );
  }

  function pickLibraryMedia() {
    // `compatible` yields JPEG and H.264, which still open after a restore on another platform.
    return pickDeviceMedia(fileSystem, () =>
      launchImageLibrary({ mediaType: 'mixed', assetRepresentationMode: 'compatible' }),
    );
  }

  return {
    capturePhoto: () => convertRejection(captureMedia('photo')),
    captureVideo: () => convertRejection(captureMedia('video')),
    pickFromLibrary: () => convertRejection(pickLibraryMedia()),
    pickDocument: (maxBytes, onProgress) =>
      convertRejection(pickDeviceDocument(fileSystem, maxBytes, onProgress)),
  };
}
