import type {ReactElement} from 'react';
import {View} from 'react-native';
import {isPlaceholderName} from '@domain';
import {Text} from 'components/Text';
import {colors, type ColorName} from 'theme';
import {styles} from './styles';

interface AvatarProps {
  name: string;
  size?: number;
  borderColor?: ColorName;
}

function getInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.split(' ');
  const lastWord = otherWords.at(-1) ?? '';
  return isPlaceholderName(name)
    ? `#${lastWord}`
    : [[...firstWord][0], [...lastWord][0]].join('').toUpperCase();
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
