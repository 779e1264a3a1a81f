import type {ReactElement} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import {describeError, t} from 'i18n';
import {useServices} from 'services';
import {colors} from 'theme';
import {styles} from './styles';
import {usePlayback} from './usePlayback';

interface PlayerPanelProps {
  clipId: string;
  isPaused: boolean;
}

export function PlayerPanel({clipId, isPaused}: PlayerPanelProps): ReactElement {
  const {VideoPlayer} = useServices();
  const {uri, errorCode, ...playback} = usePlayback(clipId);
  if (errorCode) {
    return (
      <View style={[styles.player, styles.playerMessage]}>
        <Text role="alert" align="center" maxScale={1.3}>
          {describeError(errorCode)}
        </Text>
        {errorCode !== 'clip_not_found' && (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('common.retry')}
            onPress={playback.reloadClip}
          />
        )}
      </View>
    );
  }
  return (
    <View style={styles.player}>
      {uri === undefined ? (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
      ) : (
        <VideoPlayer
          uri={uri}
          isPaused={isPaused}
          startPositionSec={playback.startPositionSec}
          onProgress={playback.reportPosition}
          onError={playback.reportError}
        />
      )}
    </View>
  );
}
