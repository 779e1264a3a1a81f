import type {ReactElement} from 'react';
import {FittedText} from 'components/FittedText';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {styles} from './styles';

interface CompetitorCheckboxProps {
  name: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CompetitorCheckbox({
  name,
  isChecked,
  onPress,
}: CompetitorCheckboxProps): ReactElement {
  const color = isChecked ? 'text' : 'textSecondary';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={name}
      onPress={onPress}
      style={styles.checkbox}>
      <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={color} />
      <FittedText text={name} variant="bodyStrong" color={color} style={styles.name} />
      {!isChecked && (
        <Text variant="caption" color="textSecondary" maxScale={1.3}>
          {t('nextEvent.sitsOut')}
        </Text>
      )}
    </Touchable>
  );
}
