import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {colors, type ColorName} from 'theme';
import {styles} from './styles';

type ButtonVariant = 'primary' | 'secondary' | 'inverse' | 'text';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'text',
  secondary: 'text',
  inverse: 'textInverse',
  text: 'accentText',
};

interface ButtonProps {
  label: string;
  /** A second line, for example why the button is disabled. */
  caption?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  caption,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isLoading,
  isFlexible,
  style,
}: ButtonProps): ReactElement {
  const shownVariant = isDisabled && variant !== 'text' ? 'secondary' : variant;
  const color = isDisabled ? 'textSecondary' : LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      accessibilityHint={caption}
      onPress={isLoading ? undefined : onPress}
      disabled={isDisabled}
      isDimmedWhenDisabled={false}
      aria-busy={isLoading}
      style={[styles.button, styles[shownVariant], isFlexible && styles.flexible, style]}>
      {isLoading ? (
        <ActivityIndicator size={20} color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={22} />
      )}
      <View style={styles.label}>
        <Text
          variant="bodyStrong"
          color={color}
          align="center"
          maxScale={caption ? 1 : 1.4}
          numberOfLines={2}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color={color} align="center" maxScale={1.1}>
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}
