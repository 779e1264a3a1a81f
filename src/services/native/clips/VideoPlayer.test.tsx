import {render} from '@testing-library/react-native';
import Video from 'react-native-video';
import {VideoPlayer} from './VideoPlayer';

jest.mock('react-native-video', () => jest.fn(() => null));

function renderPlayer(props) {
  render(<VideoPlayer uri="https://example.com/video" isPaused={false} {...props} />);
  return jest.mocked(Video).mock.lastCall[0];
}

test('the platform’s controls are shown', () => {
  expect(renderPlayer().controls).toBe(true);
});

test('the start position is passed in milliseconds', () => {
  expect(renderPlayer({startPositionSec: 4.2}).source.startPosition).toBe(4200);
});

test('progress is reported in seconds', () => {
  const onProgress = jest.fn();

  renderPlayer({onProgress}).onProgress({currentTime: 3, playableDuration: 9});

  expect(onProgress).toHaveBeenCalledWith(3);
});
