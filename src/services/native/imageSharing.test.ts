import Share from 'react-native-share';
import {captureRef} from 'react-native-view-shot';
import {imageSharing} from './imageSharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const DATA_URI = 'data:image/png;base64,AAAA';
const viewRef = {current: null};

beforeEach(() => jest.resetAllMocks());

test('the captured PNG goes to the share sheet, where cancelling is not an error', async () => {
  jest.mocked(captureRef).mockResolvedValue(DATA_URI);

  await imageSharing.shareView(viewRef);

  expect(captureRef).toHaveBeenCalledWith(viewRef, {format: 'png', result: 'data-uri'});
  expect(Share.open).toHaveBeenCalledWith({
    url: DATA_URI,
    type: 'image/png',
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test('a failed capture rejects and opens no share sheet', async () => {
  jest.mocked(captureRef).mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(imageSharing.shareView(viewRef)).rejects.toThrow('Failed to capture');
  expect(Share.open).not.toHaveBeenCalled();
});
