import type {ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {AGE_BANDS, DIVISION_GENDERS, RANK_BANDS} from '@domain';
import {ChipGroup} from 'components/Chip';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {t} from 'i18n';
import {BandField} from './BandField';
import type {RingFormValues} from './ringForm';

export function DivisionFields({control}: {control: Control<RingFormValues>}): ReactElement {
  const {field: gender} = useController({control, name: 'gender'});
  return (
    <Section title={t('createRing.division')}>
      <ChipGroup
        label={t('createRing.division')}
        options={DIVISION_GENDERS.map(value => ({
          value,
          text: t(`rings.genders.${value}.unknown`),
        }))}
        value={gender.value}
        onChange={gender.onChange}
      />
      <Row align="flex-start">
        <BandField control={control} name="ageBand" bands={AGE_BANDS} />
        <BandField control={control} name="rankBand" bands={RANK_BANDS} />
      </Row>
    </Section>
  );
}
