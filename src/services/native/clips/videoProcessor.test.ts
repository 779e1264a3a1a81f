import {createVideoThumbnail, getVideoMetaData, Video} from 'react-native-compressor';
import {videoProcessor} from './videoProcessor';

jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  getVideoMetaData: jest.fn(),
  Video: {compress: jest.fn(), cancelCompression: jest.fn()},
}));

const URI = 'file:///clips/id/original.mov';

function compressVideo(signal = new AbortController().signal) {
  return videoProcessor.compressVideo(URI, {signal, onProgress: jest.fn()});
}

beforeEach(() => jest.resetAllMocks());

test('the duration is read from the metadata', async () => {
  jest.mocked(getVideoMetaData).mockResolvedValue({duration: 61.5});

  expect(await videoProcessor.getDurationSec(URI)).toBe(61.5);
});

test('a metadata call that never settles times out', async () => {
  jest.mocked(getVideoMetaData).mockReturnValue(new Promise(() => undefined));

  const duration = videoProcessor.getDurationSec(URI);
  jest.runAllTimers();

  await expect(duration).rejects.toThrow('timed out');
});

test.each(['/cache/thumb.jpeg', 'file:///cache/thumb.jpeg'])('%s becomes a URI', async path => {
  jest.mocked(createVideoThumbnail).mockResolvedValue({path});

  expect(await videoProcessor.createThumbnail(URI)).toBe('file:///cache/thumb.jpeg');
});

test('a compression that returns its input rejects', async () => {
  jest.mocked(Video.compress).mockResolvedValue(URI);

  await expect(compressVideo()).rejects.toThrow('returned its input');
});

test('aborting cancels the compression', () => {
  const controller = new AbortController();
  jest.mocked(Video.compress).mockImplementation((_uri, {getCancellationId}) => {
    getCancellationId('job');
    return new Promise(() => undefined);
  });
  void compressVideo(controller.signal);

  controller.abort();

  expect(Video.cancelCompression).toHaveBeenCalledWith('job');
});
