import {exists, mkdir, moveFile, unlink} from '@dr.pogodin/react-native-fs';
import ReactNativeFormData from 'react-native/Libraries/Network/FormData';
import {clipFiles} from './clipFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

test('a file is moved from its decoded URI', async () => {
  await clipFiles.importFile('file:///tmp/My%20Form.mov', 'id/original.mov');

  expect(moveFile).toHaveBeenCalledWith(
    'file:///tmp/My Form.mov',
    '/Documents/clips/id/original.mov',
  );
});

test('a clip’s directory is excluded from backups', async () => {
  await clipFiles.importFile('file:///tmp/a.mov', 'id/original.mov');

  expect(mkdir).toHaveBeenCalledWith('/Documents/clips/id', {NSURLIsExcludedFromBackupKey: true});
});

test('an existing destination is replaced', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await clipFiles.importFile('file:///tmp/a.mp4', 'id/compressed.mp4');

  expect(unlink).toHaveBeenCalledWith('/Documents/clips/id/compressed.mp4');
});

test('no clips are listed before the directory exists', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  expect(await clipFiles.listClipIds()).toEqual([]);
});

test('the form has a file part for the video and for the thumbnail', async () => {
  Object.assign(globalThis, {FormData: ReactNativeFormData});

  const form = await clipFiles.createUploadForm('id/compressed.mp4', 'id/thumbnail.jpg');

  expect(form.getParts()).toMatchObject([
    {fieldName: 'video', uri: 'file:///Documents/clips/id/compressed.mp4', name: 'compressed.mp4'},
    {fieldName: 'thumbnail', uri: 'file:///Documents/clips/id/thumbnail.jpg', type: 'image/jpeg'},
  ]);
});
