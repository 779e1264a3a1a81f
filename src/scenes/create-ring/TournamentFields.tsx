import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactElement} from 'react';
import {useController, type Control} from 'react-hook-form';
import {Keyboard} from 'react-native';
import type {Tournament} from '@domain';
import {ChipGroup} from 'components/Chip';
import {Icon} from 'components/Icon';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {FormField} from 'components/TextField';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {formatCalendarDate, joinDetails, toCalendarDate} from 'i18n/format';
import {useServices} from 'services';
import {findTournament, type RingFormValues} from './ringForm';
import {styles} from './styles';

interface TournamentFieldsProps {
  control: Control<RingFormValues>;
  tournaments: Tournament[];
}

export function TournamentFields({control, tournaments}: TournamentFieldsProps): ReactElement {
  const {DatePicker} = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {field: name} = useController({control, name: 'tournamentName'});
  const {field: date} = useController({control, name: 'date'});
  const selectedTournament = findTournament(tournaments, name.value, date.value);
  const dateText = formatCalendarDate(date.value);

  function selectTournament(tournamentId: string): void {
    const tournament = tournaments.find(({id}) => id === tournamentId);
    name.onChange(tournament?.name);
    date.onChange(tournament?.date);
  }

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Section title={t('createRing.tournament')}>
      <FormField
        control={control}
        name="tournamentName"
        label={t('createRing.tournamentName')}
        placeholder={t('createRing.tournamentPlaceholder')}
        autoCapitalize="words"
        enterKeyHint="done"
        trailing={
          <Touchable
            label={t('createRing.date', {date: dateText})}
            aria-expanded={isPickerOpen}
            onPress={togglePicker}
            style={styles.dateButton}>
            <Text color="textSecondary" maxScale={1.15}>
              {dateText}
            </Text>
            <Icon name="calendar" size={22} />
          </Touchable>
        }
      />
      {isPickerOpen && (
        <DatePicker
          value={parseISO(date.value)}
          onChange={value => date.onChange(toCalendarDate(value))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {tournaments.some(tournament => tournament !== selectedTournament) && (
        <ChipGroup
          label={t('createRing.yourTournaments')}
          options={tournaments.map(tournament => ({
            value: tournament.id,
            text: joinDetails(formatCalendarDate(tournament.date), tournament.name),
          }))}
          value={selectedTournament?.id}
          onChange={selectTournament}
        />
      )}
    </Section>
  );
}
