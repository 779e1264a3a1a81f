import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {getInitials} from 'i18n/formatName';
import {colors, type ColorName} from 'theme';
import {styles} from './styles';

interface AvatarProps {
  name: string;
  size?: number;
  borderColor?: ColorName;
}

export function Avatar({name, size = 44, borderColor = 'accent'}: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.avatar, {width: size, height: size, borderColor: colors[borderColor]}]}>
      <Text variant={size >= 56 ? 'title' : 'bodyStrong'} maxScale={1}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
