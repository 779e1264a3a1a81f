import type {ReactElement} from 'react';
import type {RingState, Tiebreak} from '@domain';
import {ListGroup, ListRow} from 'components/List';
import {Section} from 'components/Section';
import {t} from 'i18n';
import {formatOrdinal, formatScore, formatShortName, joinDetails} from 'i18n/format';
import {getCompetitorName} from './placements';

function describeTiebreak(
  state: RingState,
  {round, place, pickedId, totals}: Tiebreak,
): {title: string; subtitle: string} {
  const ordinal = formatOrdinal(place);
  if (pickedId !== null) {
    return {title: t('podium.ties.pick', {ordinal}), subtitle: getCompetitorName(state, pickedId)};
  }
  const results = [...totals]
    .sort((first, second) => second.total - first.total)
    .map(({competitorId, total}) => {
      const name = formatShortName(getCompetitorName(state, competitorId), state.competitors);
      return `${name} ${formatScore(total)}`;
    });
  return {
    title: t(round === 1 ? 'podium.ties.runOff' : 'podium.ties.laterRunOff', {ordinal, round}),
    subtitle: joinDetails(...results),
  };
}

export function TiebreakSection({state}: {state: RingState}): ReactElement | null {
  if (state.tiebreaks.length === 0) {
    return null;
  }
  return (
    <Section title={t('podium.ties.title')}>
      <ListGroup>
        {state.tiebreaks.map(tiebreak => (
          <ListRow
            key={`${tiebreak.place}:${tiebreak.round}`}
            icon="scale-balance"
            {...describeTiebreak(state, tiebreak)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
