import type {ReactElement} from 'react';
import {sumScores, type Competitor, type Tiebreak} from '@domain';
import {ListGroup, ListRow} from 'components/List';
import {PlaceBadge} from 'components/PlaceBadge';
import {Text} from 'components/Text';
import {useAuthorNames} from 'data/hooks/useAuthorNames';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatScore, formatScores} from 'i18n/format';
import {formatTiebreakOutcome, formatTiebreakTitle} from 'i18n/formatRing';
import {createMainTarget, listTargetEntries} from './scoreTargets';
import {useScoreActions} from './useScoreActions';

interface CompetitorScoresProps {
  view: RingView;
  competitor: Competitor;
  onEnterScore: () => void;
  onOpenTiebreak: (tiebreak: Tiebreak) => void;
  onClose: () => void;
}

/** The part of a competitor's sheet that is particular to a scored ring. */
export function CompetitorScores({
  view,
  competitor,
  onEnterScore,
  onOpenTiebreak,
  onClose,
}: CompetitorScoresProps): ReactElement | null {
  const {authorId, findOwnEntry, retractEntry} = useScoreActions(view);
  const target = createMainTarget(competitor.id);
  const [entry] = listTargetEntries(view, target);
  const ownEntry = findOwnEntry(target);
  const getAuthorName = useAuthorNames(view.ring.id, entry ? [entry.authorId] : []);
  const place = view.ranking.find(({competitorId}) => competitorId === competitor.id)?.place;
  const tiebreaks = view.tiebreaks.filter(({competitorIds}) =>
    competitorIds.includes(competitor.id),
  );
  const isEditable = canScore(view) && competitor.status !== 'withdrawn';
  if (!entry && !isEditable) {
    return null;
  }
  return (
    <ListGroup>
      {entry && (
        <ListRow
          leading={place !== undefined && <PlaceBadge place={place} />}
          title={formatScores(entry.judgeScores)}
          subtitle={
            entry.authorId === authorId
              ? t('ringLive.enteredByYou')
              : t('ringLive.enteredBy', {name: getAuthorName(entry.authorId)})
          }
          trailing={<Text variant="total">{formatScore(sumScores(entry.judgeScores))}</Text>}
        />
      )}
      {isEditable && (
        <ListRow
          icon="dialpad"
          title={t(entry ? 'ringLive.editScore' : 'ringLive.enterScore')}
          onPress={onEnterScore}
        />
      )}
      {tiebreaks.map(tiebreak => (
        <ListRow
          key={tiebreak.round}
          icon="scale-balance"
          title={formatTiebreakTitle(tiebreak)}
          subtitle={formatTiebreakOutcome(tiebreak, competitor.id)}
          onPress={() => onOpenTiebreak(tiebreak)}
        />
      ))}
      {canScore(view) && ownEntry && (
        <ListRow
          icon="backspace-outline"
          title={t('ringLive.removeScore')}
          trailing={null}
          onPress={() => {
            retractEntry(ownEntry);
            onClose();
          }}
        />
      )}
    </ListGroup>
  );
}
