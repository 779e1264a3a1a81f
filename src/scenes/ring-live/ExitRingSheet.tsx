import type {ReactElement} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useDeleteRingMutation, useLeaveRingMutation} from 'data/api/rings';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';
import {useAppNavigation} from 'navigation/useAppNavigation';

interface ExitRingSheetProps {
  ringId: string;
  kind: 'leave' | 'delete';
  onClose: () => void;
}

/** Confirms leaving or deleting a ring. Both need the server. */
export function ExitRingSheet({ringId, kind, onClose}: ExitRingSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const mutations = {leave: useLeaveRingMutation(), delete: useDeleteRingMutation()};
  const [exitRing, {isLoading, error}] = mutations[kind];
  const label = t(kind === 'leave' ? 'ringLive.unfollow' : 'ringLive.deleteRing');

  async function confirmExit(): Promise<void> {
    const result = await exitRing(ringId);
    if (!result.error) {
      navigation.popToTop();
    }
  }

  return (
    <ConfirmSheet
      title={`${label}?`}
      message={t(kind === 'leave' ? 'ringLive.unfollowMessage' : 'ringLive.deleteMessage')}
      confirmLabel={label}
      isLoading={isLoading}
      onConfirm={() => void confirmExit()}
      onClose={onClose}
      errorMessage={describeRequestError(error)}
    />
  );
}
