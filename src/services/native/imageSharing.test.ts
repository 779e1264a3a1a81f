import {Platform} from 'react-native';
import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {imageSharing} from './imageSharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const DATA_URI = 'data:image/png;base64,AAAA';
const viewRef = {current: null};

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(captureRef).mockResolvedValue(DATA_URI);
});

test('the captured PNG goes to the share sheet', async () => {
  await imageSharing.shareView(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, {format: 'png', result: 'data-uri'});
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: DATA_URI,
    type: 'image/png',
    useInternalStorage: true,
  });
});

test('cancelling the share sheet is not an error', async () => {
  await imageSharing.shareView(viewRef);

  expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
});

test.each([
  ['ios', 'RingTally.png'],
  ['android', 'RingTally'],
])('on %s, the filename option is %s', async (platform, expectedFilename) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await imageSharing.shareView(viewRef);

  expect(Share.open.mock.lastCall[0].filename).toBe(expectedFilename);
});

test('a failed capture rejects and opens no share sheet', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(imageSharing.shareView(viewRef)).rejects.toThrow('Failed to capture');
  expect(Share.open).not.toHaveBeenCalled();
});
