import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {GradientFill} from 'components/GradientFill';
import {Touchable} from 'components/Touchable';
import {styles} from './styles';

const GRADIENT_END = {x: 0.8, y: 0.6};

type CardProps = ViewProps & {
  /** The red-tinted card of what is happening now. */
  isHighlighted?: boolean;
} & ({onPress: () => void; label: string} | {onPress?: undefined; label?: undefined});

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
      {isHighlighted && (
        <GradientFill startColor="accentSurface" endColor="surface" end={GRADIENT_END} />
      )}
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
