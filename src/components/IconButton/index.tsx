import type {ReactElement} from 'react';
import {Icon, type IconName} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import type {ColorName} from 'theme';
import {styles} from './styles';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** A filled square as high as a Button, for footers and steppers. */
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, isFilled && styles.filled]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
