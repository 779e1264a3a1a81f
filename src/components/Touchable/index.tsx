import type {ReactElement, ReactNode} from 'react';
import {Pressable, View, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';
import {styles} from './styles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader says. */
  label: string;
  /** False when the control draws a disabled state of its own. */
  isDimmedWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a 48 pt target and a pressed state. */
export function Touchable({
  label,
  role = 'button',
  disabled,
  isDimmedWhenDisabled = true,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={[styles.target, style, disabled && isDimmedWhenDisabled && styles.disabled]}
      {...props}>
      {({pressed}) => (
        <>
          {children}
          {pressed && <View style={styles.pressed} />}
        </>
      )}
    </Pressable>
  );
}
