import {useToast} from 'components/Toast';
import {useSubmitRingAction} from 'data/hooks/useRing';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {getCompetitorName} from 'i18n/formatRing';

/** The returned function withdraws competitors who have no bout, and offers Undo. */
export function useWithdrawCompetitors(view: RingView): (competitorIds: string[]) => void {
  const submitAction = useSubmitRingAction(view.ring.id);
  const showToast = useToast();
  return competitorIds => {
    const setWithdrawal = (isWithdrawn: boolean): boolean =>
      competitorIds.every(competitorId =>
        submitAction({type: 'setWithdrawal', competitorId, isWithdrawn}),
      );
    if (setWithdrawal(true)) {
      showToast({
        message: t('bracket.withdrawn', {
          count: competitorIds.length,
          name: getCompetitorName(view, competitorIds[0] ?? ''),
        }),
        action: {label: t('common.undo'), onPress: () => void setWithdrawal(false)},
      });
    }
  };
}
