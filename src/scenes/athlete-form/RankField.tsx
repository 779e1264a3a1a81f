import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {ATHLETE_RANKS} from '@domain';
import {ChipGroup} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Section} from 'components/Section';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {FieldError} from 'components/TextField';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {formatRank} from 'i18n/formatAthletes';
import {styles} from './styles';
import type {AthleteFormValues} from './useAthleteFormViewModel';

export function RankField({control}: {control: Control<AthleteFormValues>}): ReactElement {
  const {field, fieldState} = useController({control, name: 'rank'});
  const [isOpen, setIsOpen] = useState(false);
  const title = t('athletes.form.rank');
  const text = field.value ? formatRank(field.value) : t('athletes.form.chooseRank');
  return (
    <Section title={title}>
      <Touchable
        label={`${title}, ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.select, fieldState.invalid && styles.invalidSelect]}>
        <Text color={field.value ? 'text' : 'textSecondary'}>{text}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      <FieldError message={fieldState.error?.message} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ChipGroup
            label={title}
            options={ATHLETE_RANKS.map(rank => ({value: rank, text: formatRank(rank)}))}
            value={field.value}
            onChange={rank => {
              field.onChange(rank);
              setIsOpen(false);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
