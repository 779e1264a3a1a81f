import type {ReactElement} from 'react';
import {ListRow} from 'components/List';
import type {OpponentDetails} from 'data/api/opponents';
import type {Schemas} from 'data/api/types';
import {t} from 'i18n';
import {formatCalendarDate, formatEventType, formatOrdinal, joinDetails} from 'i18n/format';
import {formatShortName} from 'i18n/formatName';
import {useAppNavigation} from 'navigation/useAppNavigation';

interface SharedResultRowProps {
  details: OpponentDetails;
  result: Schemas['SharedResult'];
}

function formatBout({
  isWin,
  decision,
  athletePoints,
  opponentPoints,
}: Schemas['SharedBout']): string {
  return t(isWin ? 'opponents.boutWon' : 'opponents.boutLost', {
    points: decision === 'points' ? `${athletePoints}–${opponentPoints}` : '',
  }).trim();
}

export function SharedResultRow({
  details: {opponent, records},
  result,
}: SharedResultRowProps): ReactElement {
  const navigation = useAppNavigation();
  const {ring, athletePlace, opponentPlace, bouts} = result;
  const athlete = {
    name: records.find(({athleteId}) => athleteId === result.athleteId)?.athleteName ?? '',
  };
  const formatPlaceOf = ({name}: {name: string}, place: number | null): string | false =>
    place !== null &&
    t('opponents.placeOf', {
      name: formatShortName(name, [athlete, opponent]),
      ordinal: formatOrdinal(place),
    });
  const outcome = joinDetails(
    ring.status === 'open' && t('opponents.inProgress'),
    formatPlaceOf(athlete, athletePlace),
    formatPlaceOf(opponent, opponentPlace),
    ...bouts.map(formatBout),
  );
  return (
    <ListRow
      title={outcome}
      subtitle={joinDetails(
        formatEventType(ring.eventType),
        ring.tournament.name,
        formatCalendarDate(ring.tournament.date),
      )}
      onPress={() => navigation.push('RingLive', {ringId: ring.id})}
    />
  );
}
