import type {ReactElement} from 'react';
import {areBoutsEqual, findDependentBouts, getActiveResults, getLoserId, type Bout} from '@domain';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useToast} from 'components/Toast';
import {useSubmitRingAction} from 'data/hooks/useRing';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {BoutList} from './BoutList';

/** Without a result nobody has advanced, so the dependents are those of the opposite result. */
function findRetractionDependents(bouts: Bout[], retractedBout: Bout): Bout[] {
  const hasEqualResult = getActiveResults(bouts).some(
    bout => bout !== retractedBout && areBoutsEqual(bout, retractedBout),
  );
  const oppositeResult = {...retractedBout, winnerId: getLoserId(retractedBout)};
  return hasEqualResult ? [] : findDependentBouts(bouts, retractedBout, oppositeResult);
}

interface RetractionSheetProps {
  view: RingView;
  bout: Bout;
  onClose: () => void;
}

export function RetractionSheet({view, bout, onClose}: RetractionSheetProps): ReactElement {
  const submitAction = useSubmitRingAction(view.ring.id);
  const showToast = useToast();
  const dependents = findRetractionDependents(view.bouts, bout);
  const ownDependents = dependents.filter(({authorId}) => authorId === bout.authorId);
  const foreignDependents = dependents.filter(({authorId}) => authorId !== bout.authorId);

  function retractBouts(): void {
    const latestFirst = [bout, ...ownDependents].reverse();
    if (latestFirst.every(({id}) => submitAction({type: 'retractBout', boutId: id}))) {
      showToast({message: t('bracket.retraction.done')});
    }
    onClose();
  }

  return (
    <ConfirmSheet
      title={t('bracket.retraction.title')}
      confirmLabel={t('bracket.retraction.confirm')}
      onConfirm={retractBouts}
      onClose={onClose}>
      <BoutList view={view} bouts={[bout]} />
      <BoutList
        view={view}
        introduction={t('bracket.retraction.dependents')}
        bouts={ownDependents}
      />
      <BoutList
        view={view}
        introduction={t('bracket.retraction.foreignDependents')}
        bouts={foreignDependents}
      />
    </ConfirmSheet>
  );
}
