import type {ReactElement} from 'react';
import type {RingState, Tiebreak} from '@domain';
import {ListGroup, ListRow} from 'components/List';
import {Section} from 'components/Section';
import {t} from 'i18n';
import {formatScore, joinDetails} from 'i18n/format';
import {formatTiebreakTitle, getCompetitorName, getShortName} from 'i18n/formatRing';

function describeOutcome(state: RingState, {pickedId, totals}: Tiebreak): string {
  if (pickedId !== null) {
    return t('ringLive.tiebreak.picked', {name: getCompetitorName(state, pickedId)});
  }
  return joinDetails(
    ...[...totals]
      .sort((first, second) => second.total - first.total)
      .map(({competitorId, total}) =>
        t('podium.runOffTotal', {
          name: getShortName(state, competitorId),
          total: formatScore(total),
        }),
      ),
  );
}

export function TiebreakSection({state}: {state: RingState}): ReactElement | null {
  if (state.tiebreaks.length === 0) {
    return null;
  }
  return (
    <Section title={t('podium.ties')}>
      <ListGroup>
        {state.tiebreaks.map(tiebreak => (
          <ListRow
            key={`${tiebreak.place}:${tiebreak.round}`}
            icon="scale-balance"
            title={formatTiebreakTitle(tiebreak)}
            subtitle={describeOutcome(state, tiebreak)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
