import {memo, type ReactElement} from 'react';
import type {Competitor} from '@domain';
import {Button} from 'components/Button';
import {IconButton} from 'components/IconButton';
import {Row} from 'components/Row';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getShortName} from 'i18n/formatRing';
import {CloseRingButton} from 'scenes/close-ring';
import {createMainTarget, listDueTiebreaks} from './scoreTargets';
import type {OpenSheet} from './useScoredRingViewModel';

interface ScorerFooterProps {
  view: RingView;
  focusedCompetitor: Competitor | undefined;
  onOpenSheet: (sheet: OpenSheet) => void;
}

/** The scorer's next action: enter a score, start a tiebreak, add competitors or close the ring. */
export const ScorerFooter = memo(function ScorerFooter({
  view,
  focusedCompetitor,
  onOpenSheet,
}: ScorerFooterProps): ReactElement {
  const openAddSheet = (): void => onOpenSheet({kind: 'add'});
  if (focusedCompetitor) {
    const {id, status} = focusedCompetitor;
    return (
      <Row align="stretch">
        <IconButton
          isFilled
          icon="account-plus"
          label={t('competitors.add')}
          onPress={openAddSheet}
        />
        <Button
          isFlexible
          label={t(status === 'waiting' ? 'ringLive.enterScoreFor' : 'ringLive.editScoreFor', {
            name: getShortName(view, id),
          })}
          onPress={() => onOpenSheet({kind: 'score', target: createMainTarget(id)})}
        />
      </Row>
    );
  }
  const [tiebreak] = listDueTiebreaks(view);
  if (tiebreak) {
    return (
      <Button
        icon="scale-balance"
        label={t('ringLive.tiebreak.start')}
        onPress={() => onOpenSheet({kind: 'tiebreak', tiebreak})}
      />
    );
  }
  return view.ranking.length === 0 ? (
    <Button icon="account-plus" label={t('competitors.add')} onPress={openAddSheet} />
  ) : (
    <CloseRingButton view={view} />
  );
});
