import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {View} from 'react-native';
import {MAX_COMPETITOR_COUNT} from '@domain';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {RingFormValues} from './ringForm';
import {styles} from './styles';

export function CompetitorCountField({control}: {control: Control<RingFormValues>}): ReactElement {
  const {field} = useController({control, name: 'competitorCount'});
  return (
    <Row gap="xs">
      <View style={styles.fill}>
        <Text variant="bodyStrong" maxScale={1.3}>
          {t('createRing.competitors')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('createRing.competitorsHint')}
        </Text>
      </View>
      <IconButton
        isFilled
        icon="minus"
        label={t('createRing.fewerCompetitors')}
        isDisabled={field.value <= 1}
        onPress={() => field.onChange(field.value - 1)}
      />
      <Text variant="total" align="center" aria-live="polite" style={styles.count}>
        {field.value}
      </Text>
      <IconButton
        isFilled
        icon="plus"
        label={t('createRing.moreCompetitors')}
        isDisabled={field.value >= MAX_COMPETITOR_COUNT}
        onPress={() => field.onChange(field.value + 1)}
      />
    </Row>
  );
}
