import {useState, type ReactElement} from 'react';
import {getSeason} from '@domain';
import {ChipGroup} from 'components/Chip';
import {ErrorState} from 'components/EmptyState';
import {ListGroup, ListRow} from 'components/List';
import {PlaceBadge} from 'components/PlaceBadge';
import {Sheet} from 'components/Sheet';
import {Skeleton} from 'components/Skeleton';
import {Text} from 'components/Text';
import {useGetHistoryQuery, type RosterAthlete} from 'data/api/athletes';
import {getErrorCode} from 'data/api/client';
import {useAddClip} from 'data/hooks/useAddClip';
import {useAppSelector} from 'data/redux/hooks';
import {selectMarks} from 'data/redux/markSelectors';
import {selectRingViews} from 'data/redux/selectors';
import {t} from 'i18n';
import {formatCalendarDate, formatEventType, joinDetails, toCalendarDate} from 'i18n/format';
import {formatSeason} from 'i18n/formatAthletes';

interface ResultSheetProps {
  athlete: RosterAthlete;
  onClose: () => void;
}

/** Selects the open ring or the result that a new clip is attached to. */
export function ResultSheet({athlete, onClose}: ResultSheetProps): ReactElement {
  const athleteId = athlete.id;
  const addClip = useAddClip();
  const [season, setSeason] = useState(() => getSeason(toCalendarDate(new Date())));
  const {data, currentData: history, error, refetch} = useGetHistoryQuery({athleteId, season});
  const views = useAppSelector(selectRingViews);
  const openRings = useAppSelector(selectMarks)
    .filter(mark => mark.athleteId === athleteId)
    .flatMap(({ringId}) => views[ringId]?.ring ?? [])
    .filter(({status}) => status === 'open');
  const results = history?.results ?? [];
  const seasons = data?.seasons ?? [];
  const hasChoices = openRings.length + results.length > 0;

  return (
    <Sheet title={t('clips.results.title')} onClose={onClose}>
      {seasons.length > 1 && (
        <ChipGroup
          label={t('history.season')}
          options={seasons.map(value => ({value, text: formatSeason(value)}))}
          value={season}
          onChange={setSeason}
        />
      )}
      {hasChoices && (
        <ListGroup>
          {openRings.map(({id: ringId, eventType, label}) => (
            <ListRow
              key={ringId}
              icon="karate"
              title={formatEventType(eventType)}
              subtitle={joinDetails(label, t('clips.results.liveNow'))}
              onPress={() => addClip({athleteId, ringId})}
            />
          ))}
          {results.map(({ringId, eventType, place, tournament}) => (
            <ListRow
              key={ringId}
              leading={<PlaceBadge place={place} />}
              title={formatEventType(eventType)}
              subtitle={joinDetails(tournament.name, formatCalendarDate(tournament.date))}
              onPress={() => addClip({athleteId, ringId})}
            />
          ))}
        </ListGroup>
      )}
      {history && !hasChoices && (
        <Text color="textSecondary">{t('clips.results.empty', {name: athlete.name})}</Text>
      )}
      {!history && error && (
        <ErrorState code={getErrorCode(error)} onRetry={() => void refetch()} />
      )}
      {!history && !error && <Skeleton rowCount={2} />}
    </Sheet>
  );
}
