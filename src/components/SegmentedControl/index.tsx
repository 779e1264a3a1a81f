import type {ReactElement} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import type {ChoiceProps} from 'components/Chip';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {styles} from './styles';

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
}: ChoiceProps<Value> & {style?: StyleProp<ViewStyle>}): ReactElement {
  // At 320 pt, a fourth segment leaves no width for a larger label.
  const maxScale = options.length > 3 ? 1 : 1.15;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            label={option.text}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxScale={maxScale}>
                {option.text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
