import {useId, type ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {Touchable} from 'components/Touchable';
import {colors} from 'theme';
import {styles} from './styles';

type CardProps = ViewProps & {
  /** The red-tinted card of what is happening now. */
  isHighlighted?: boolean;
} & ({onPress: () => void; label: string} | {onPress?: undefined; label?: undefined});

function HighlightGradient(): ReactElement {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.8" y2="0.6">
            <Stop offset="0" stopColor={colors.accentSurface} />
            <Stop offset="1" stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

export function Card({
  isHighlighted,
  onPress,
  label,
  style,
  children,
  ...props
}: CardProps): ReactElement {
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  const content = (
    <>
      {isHighlighted && <HighlightGradient />}
      {children}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={cardStyle} {...props}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...props}>
      {content}
    </View>
  );
}
