import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Icon} from 'components/Icon';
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
      label={t('clips.list.play', {title: joinDetails(title, subtitle)})}
      leading={
        <Thumbnail
          uri={clip.thumbnailUrl && http.getUri({url: clip.thumbnailUrl})}
          durationSec={clip.durationSec}
        />
      }
      trailing={isPlaying ? <Icon name="play" color="accentText" /> : null}
      onPress={onPress}
      style={[style, styles.row, isPlaying && styles.playingRow]}
    />
  );
}
