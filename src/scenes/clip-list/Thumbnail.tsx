import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {formatDuration} from 'i18n/formatClips';
import {styles} from './styles';

interface ThumbnailProps {
  uri: string | null;
  durationSec: number;
  isPlaying?: boolean;
}

/** The icon stays visible while the image is missing, loading or expired. */
export function Thumbnail({uri, durationSec, isPlaying}: ThumbnailProps): ReactElement {
  return (
    <View aria-hidden style={styles.thumbnail}>
      <Icon name="video-outline" color="textSecondary" />
      {uri !== null && <Image key={uri} source={{uri}} style={StyleSheet.absoluteFill} />}
      {isPlaying && (
        <View style={[StyleSheet.absoluteFill, styles.playingOverlay]}>
          <Icon name="play" size={32} />
        </View>
      )}
      <View style={styles.duration}>
        <Text variant="label" maxScale={1}>
          {formatDuration(durationSec)}
        </Text>
      </View>
    </View>
  );
}
