import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Pill} from 'components/Pill';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {PlanOffer} from './planOffers';
import {styles} from './styles';

interface PlanCardProps {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PlanCard({offer, isSelected, isDisabled, onPress}: PlanCardProps): ReactElement {
  const {name, price, detail, saving} = offer;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={[name, price, detail, saving].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.plan, isSelected && styles.selectedPlan]}>
      <View style={styles.planHeading}>
        <Text variant="bodyStrong" maxScale={1.3}>
          {name}
        </Text>
        {saving !== undefined && <Pill text={saving} tone="accent" />}
      </View>
      <View>
        <Text variant="total" maxScale={1.1} numberOfLines={1} adjustsFontSizeToFit>
          {price}
        </Text>
        <Text variant="caption" color="textSecondary" maxScale={1.1}>
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}
