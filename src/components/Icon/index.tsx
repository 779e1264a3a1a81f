import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactElement} from 'react';
import {colors, sizes, type ColorName} from 'theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the text or control around it carries the meaning. */
export const Icon = memo(function Icon({
  name,
  color = 'text',
  size = sizes.icon,
}: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
});
