import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {ListRow} from 'components/List';
import type {Clip} from 'data/api/clips';
import {useClipCaption} from 'data/hooks/useClipCaption';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import {useServices} from 'services';
import {styles} from './styles';
import {Thumbnail} from './Thumbnail';

interface ClipRowProps {
  clip: Clip;
  isPlaying?: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function ClipRow({clip, isPlaying, onPress, style}: ClipRowProps): ReactElement {
  const {http} = useServices();
  const {title, subtitle} = useClipCaption(clip);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={t(isPlaying ? 'clips.list.playing' : 'clips.list.play', {
        title: joinDetails(title, subtitle),
      })}
      leading={
        <Thumbnail
          uri={clip.thumbnailUrl && http.getUri({url: clip.thumbnailUrl})}
          durationSec={clip.durationSec}
          isPlaying={isPlaying}
        />
      }
      trailing={null}
      onPress={onPress}
      style={[style, styles.row, isPlaying && styles.playingRow]}
    />
  );
}
