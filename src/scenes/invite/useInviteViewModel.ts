import {createJoinLink, type Ring} from '@domain';
import {useToast} from 'components/Toast';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import {describeError, t} from 'i18n';
import {formatRingSubtitle} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useServices} from 'services';

export type MissingCodeReason = 'closed' | 'offline' | 'sending' | 'unknown';

interface InviteViewModel {
  invitation: {joinCode: string} | {missingCodeReason: MissingCodeReason};
  copyCode: (joinCode: string) => void;
  shareCode: (joinCode: string) => void;
  goToRing: () => void;
}

export function useInviteViewModel(ring: Ring): InviteViewModel {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {textSharing} = useServices();
  const isOffline = useAppSelector(selectIsOffline);
  const isOnServer = useAppSelector(state => ring.id in state.rings.confirmed);

  function getInvitation(): InviteViewModel['invitation'] {
    if (ring.status === 'closed') {
      return {missingCodeReason: 'closed'};
    }
    if (!isOnServer) {
      return {missingCodeReason: isOffline ? 'offline' : 'sending'};
    }
    return ring.joinCode === null ? {missingCodeReason: 'unknown'} : {joinCode: ring.joinCode};
  }

  return {
    invitation: getInvitation(),
    copyCode(joinCode) {
      textSharing.copyText(joinCode);
      showToast({message: t('invite.copied')});
    },
    shareCode(joinCode) {
      const text = t('invite.shareText', {
        ring: ring.label,
        details: formatRingSubtitle(ring),
        code: joinCode,
        link: createJoinLink(joinCode),
      });
      textSharing.shareText(text).catch(() => showToast({message: describeError('unknown')}));
    },
    // After Create ring there is no ring screen to return to, and it replaces this one.
    goToRing: () => navigation.popTo('RingLive', {ringId: ring.id}),
  };
}
