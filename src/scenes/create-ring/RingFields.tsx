import type {ReactElement} from 'react';
import {useController, useWatch, type Control} from 'react-hook-form';
import {getRingFormat} from '@domain';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {SegmentedControl} from 'components/SegmentedControl';
import {FormField} from 'components/TextField';
import {t} from 'i18n';
import type {RingFormValues} from './ringForm';
import {styles} from './styles';

const JUDGE_COUNT_OPTIONS = [3, 5].map(value => ({value, text: String(value)}));

export function RingFields({control}: {control: Control<RingFormValues>}): ReactElement {
  const {field: judgeCount} = useController({control, name: 'judgeCount'});
  const [eventType, format] = useWatch({control, name: ['eventType', 'format']});
  return (
    <Row align="flex-start">
      <Section title={t('createRing.ring')} style={styles.fill}>
        <FormField
          control={control}
          name="label"
          label={t('createRing.ringLabel')}
          placeholder={t('createRing.ringPlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </Section>
      {getRingFormat(eventType, format) === 'scored' && (
        <Section title={t('createRing.judges')} style={styles.fill}>
          <SegmentedControl
            label={t('createRing.judges')}
            options={JUDGE_COUNT_OPTIONS}
            value={judgeCount.value}
            onChange={judgeCount.onChange}
            style={styles.judgeCount}
          />
        </Section>
      )}
    </Row>
  );
}
