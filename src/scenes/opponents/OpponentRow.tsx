import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import {Avatar} from 'components/Avatar';
import {ListRow} from 'components/List';
import type {Opponent} from 'data/api/opponents';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import {formatLastSeen} from './opponentText';

interface OpponentRowProps {
  opponent: Opponent;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function OpponentRow({opponent, onPress, style}: OpponentRowProps): ReactElement {
  return (
    <ListRow
      leading={<Avatar name={opponent.name} borderColor="inputBorder" />}
      title={opponent.name}
      subtitle={joinDetails(
        t('opponents.ringCount', {count: opponent.headToHead.ringCount}),
        formatLastSeen(opponent),
      )}
      onPress={onPress}
      style={style}
    />
  );
}
