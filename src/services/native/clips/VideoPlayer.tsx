import {useMemo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Video from 'react-native-video';
import type {VideoPlayerProps} from 'services/clips';

export function VideoPlayer({
  uri,
  isPaused,
  startPositionSec = 0,
  onProgress,
  onError,
}: VideoPlayerProps): ReactElement {
  const source = useMemo(
    () => ({uri, startPosition: Math.round(startPositionSec * 1000)}),
    [uri, startPositionSec],
  );
  return (
    <Video
      source={source}
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      controls
      controlsStyles={{hideNext: true, hidePrevious: true}}
      ignoreSilentSwitch="ignore"
      paused={isPaused}
      onProgress={({currentTime}) => onProgress?.(currentTime)}
      onError={onError}
    />
  );
}
