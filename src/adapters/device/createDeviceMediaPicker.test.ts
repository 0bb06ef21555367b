import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { copyFile, disk, resetDisk } from '../../../test/support/nativeFsMock';
import { createDeviceFileSystem } from './createDeviceFileSystem';
import { createDeviceMediaPicker } from './createDeviceMediaPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../../test/support/nativeFsMock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  pick: jest.fn(),
}));

const UUID = '0b9f1c52-6a3e-4d7b-9c11-5e2f8a7d4c60';
const COPY_PREFIX = '/app/tmp/rn_image_picker_lib_temp_';

const picker = createDeviceMediaPicker(createDeviceFileSystem());

function listTemporaryPaths() {
  return [...disk.files.keys()].filter((path) => path.startsWith('/app/tmp/'));
}

/** The picker writes `files` and returns the first of them. */
function mockAsset(launchPicker, files: Record<string, string>, fields = {}) {
  launchPicker.mockImplementationOnce(async () => {
    const entries = Object.entries(files);
    for (const [path, content] of entries) disk.files.set(path, content);
    const [path, content] = entries[0];
    const asset = { uri: `file://${encodeURI(path)}`, fileSize: content.length, type: 'video/mp4' };
    return { assets: [{ ...asset, fileName: 'Take 1.mp4', ...fields }] };
  });
}

/** iOS imports a copy, and Android grants access to the provider's file. */
function mockDocument(content: string, fields = {}) {
  const path = Platform.OS === 'ios' ? '/app/tmp/Inbox/견적 1.pdf' : 'content://provider/7';
  const uri = Platform.OS === 'ios' ? `file://${encodeURI(path)}` : path;
  disk.files.set(path, content);
  jest
    .mocked(pick)
    .mockResolvedValueOnce([
      { uri, name: '견적 1.pdf', type: 'application/pdf', size: content.length, ...fields },
    ]);
}

beforeEach(() => resetDisk());

describe('photos and videos', () => {
  test('a percent-encoded URI becomes a path', async () => {
    mockAsset(launchImageLibrary, { '/app/tmp/Take 1.mp4': 'video' });

    expect(await picker.pickFromLibrary()).toEqual({
      status: 'picked',
      file: {
        path: '/app/tmp/Take 1.mp4',
        name: 'Take 1.mp4',
        kind: 'video',
        mimeType: 'video/mp4',
        sizeBytes: 5,
      },
    });
  });

  test('a captured photo gets a readable name and a standard MIME type', async () => {
    const fields = { fileName: `${UUID}.jpg`, type: 'image/jpg' };
    mockAsset(launchCamera, { [`/app/tmp/${UUID}.jpg`]: 'photo' }, fields);

    const { file } = await picker.capturePhoto();

    expect(file).toMatchObject({ name: 'Photo.jpg', kind: 'photo', mimeType: 'image/jpeg' });
  });

  test('a HEIC photo is named after its converted copy, which may be smaller', async () => {
    const files = { [`${COPY_PREFIX}1.jpg`]: 'jpeg', [`${COPY_PREFIX}2.heic`]: 'original' };
    mockAsset(launchImageLibrary, files, { fileName: 'IMG_7.heic', type: 'image/jpeg' });

    expect((await picker.pickFromLibrary()).file.name).toBe('IMG_7.jpg');
  });

  test('the extra copies of this pick are removed, and those of an earlier pick are not', async () => {
    disk.files.set(`${COPY_PREFIX}0.mp4`, 'an earlier video');
    const files = { [`${COPY_PREFIX}1.mp4`]: 'video', [`${COPY_PREFIX}2.mp4`]: 'video' };
    mockAsset(launchImageLibrary, files);

    await picker.pickFromLibrary();

    expect(listTemporaryPaths()).toEqual([`${COPY_PREFIX}0.mp4`, `${COPY_PREFIX}1.mp4`]);
  });

  test.each([
    ['shorter than its duplicate', 'vid', 'video', 64e9, 'failed'],
    ['empty', '', '', 64e9, 'failed'],
    ['on a full disk', 'vid', '', 4096, 'storage_full'],
  ])('a copy that is %s is refused and removed', async (_, content, duplicate, free, status) => {
    disk.free = free;
    const files = { [`${COPY_PREFIX}1.mp4`]: content, [`${COPY_PREFIX}2.mp4`]: duplicate };
    mockAsset(launchImageLibrary, files);

    expect(await picker.pickFromLibrary()).toEqual({ status });
    expect(listTemporaryPaths()).toEqual([]);
  });

  test.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
    [{ errorCode: 'others' }, 'failed'],
  ])('the response %j is %s', async (response, status) => {
    jest.mocked(launchCamera).mockResolvedValueOnce(response);

    expect(await picker.captureVideo()).toEqual({ status });
  });
});

describe('documents', () => {
  test('a picked document is a readable temporary copy', async () => {
    mockDocument('quote');

    const { file } = await picker.pickDocument(5);

    expect(file).toMatchObject({ name: '견적 1.pdf', kind: 'document', sizeBytes: 5 });
    expect(listTemporaryPaths()).toEqual([file.path]);
  });

  test.each([
    ['reported', 5],
    ['unreported', null],
  ])('a document whose %s size is over the limit leaves no copy', async (_, size) => {
    mockDocument('quote', { size });

    expect(await picker.pickDocument(4)).toEqual({ status: 'too_large' });
    expect(listTemporaryPaths()).toEqual([]);
  });

  test.each([
    ['OPERATION_CANCELED', 'cancelled'],
    ['ASYNC_OP_IN_PROGRESS', 'failed'],
  ])('the rejection %s is %s', async (code, status) => {
    jest.mocked(pick).mockRejectedValueOnce({ code });

    expect(await picker.pickDocument(5)).toEqual({ status });
  });

  if (Platform.OS === 'android') {
    test('a document that does not fit on the disk is refused', async () => {
      disk.free = 4096;
      mockDocument('quote');

      expect(await picker.pickDocument(5)).toEqual({ status: 'storage_full' });
    });

    test('a copy that fails halfway is removed', async () => {
      mockDocument('quote');
      copyFile.mockImplementationOnce(async (_sourceUri, targetPath) => {
        disk.files.set(targetPath, 'qu');
        throw new Error('EIO');
      });

      expect(await picker.pickDocument(5)).toEqual({ status: 'failed' });
      expect(listTemporaryPaths()).toEqual([]);
    });
  }
});
