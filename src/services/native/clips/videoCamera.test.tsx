import {act, render} from '@testing-library/react-native';
import {createRef} from 'react';
import {AppState} from 'react-native';
import {useVideoOutput} from 'react-native-vision-camera';
import {videoCamera} from './videoCamera';

jest.mock('react-native-vision-camera', () => ({Camera: () => null, useVideoOutput: jest.fn()}));

const URI = 'file:///tmp/video.mov';

async function startRecording() {
  const recorder = {
    filePath: '/tmp/video.mov',
    startRecording: jest.fn().mockResolvedValue(undefined),
    stopRecording: jest.fn().mockResolvedValue(undefined),
  };
  const createRecorder = jest.fn().mockResolvedValue(recorder);
  jest.mocked(useVideoOutput).mockReturnValue({createRecorder});
  const ref = createRef();
  const {unmount} = render(<videoCamera.Viewfinder ref={ref} isActive hasAudio />);
  const recording = ref.current.recordVideo(180);
  await jest.advanceTimersByTimeAsync(0);
  const [onFinished, onError] = recorder.startRecording.mock.calls[0];
  return {recorder, createRecorder, recording, onFinished, onError, unmount};
}

test('the recorder has audio and the maximum duration', async () => {
  const {createRecorder} = await startRecording();

  expect(useVideoOutput).toHaveBeenCalledWith({enableAudio: true});
  expect(createRecorder).toHaveBeenCalledWith({maxDuration: 180});
});

test('a finished recording resolves with its URI', async () => {
  const {recording, onFinished} = await startRecording();

  onFinished('/tmp/video.mov', 'max-duration-reached');

  expect(await recording).toEqual({uri: URI, isInterrupted: false});
});

test('a recording error still delivers the file', async () => {
  const {recording, onError} = await startRecording();

  onError(new Error('Recording Stopped'));

  expect(await recording).toEqual({uri: URI, isInterrupted: true});
});

test('backgrounding the app stops the recording', async () => {
  const {recorder} = await startRecording();

  act(() => jest.mocked(AppState.addEventListener).mock.lastCall[1]('background'));

  expect(recorder.stopRecording).toHaveBeenCalled();
});

test('unmounting stops the recording', async () => {
  const {recorder, unmount} = await startRecording();

  unmount();

  expect(recorder.stopRecording).toHaveBeenCalled();
});
