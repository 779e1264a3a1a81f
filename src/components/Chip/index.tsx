import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {ColorName} from 'theme';
import {styles} from './styles';

interface ChipProps {
  text: string;
  isSelected: boolean;
  onPress: () => void;
  /** Defaults to `text`. */
  label?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Marks one of the user's athletes. */
  isStarred?: boolean;
}

export function Chip({
  text,
  isSelected,
  onPress,
  label = text,
  icon,
  iconColor,
  isStarred,
}: ChipProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} color={isSelected ? 'text' : iconColor} size={18} />}
      <Text variant="captionStrong" numberOfLines={1} style={styles.text}>
        {text}
      </Text>
      {isStarred && <Icon name="star" color="gold" size={16} />}
    </Touchable>
  );
}

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly {value: Value; text: string}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among chips that wrap. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          text={option.text}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
