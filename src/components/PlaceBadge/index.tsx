import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {formatPlace} from 'i18n/format';
import {colors, getMedalColor} from 'theme';
import {styles} from './styles';

export function PlaceBadge({place}: {place: number}): ReactElement {
  const medalColor = getMedalColor(place);
  return (
    <View
      role="img"
      aria-label={formatPlace(place)}
      style={[styles.badge, {backgroundColor: colors[medalColor ?? 'surfaceRaised']}]}>
      <Text variant="bodyStrong" color={medalColor ? 'textInverse' : 'text'} maxScale={1.15}>
        {place}
      </Text>
    </View>
  );
}
