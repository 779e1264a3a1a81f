import type {ReactElement} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {useToast} from 'components/Toast';
import {getErrorCode} from 'data/api/client';
import {useDeleteClipMutation} from 'data/api/clips';
import {t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';

interface DeleteClipSheetProps {
  clipId: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteClipSheet({clipId, onDeleted, onClose}: DeleteClipSheetProps): ReactElement {
  const showToast = useToast();
  const [deleteClip, {error, isLoading}] = useDeleteClipMutation();

  async function confirmDeletion(): Promise<void> {
    const errorCode = getErrorCode((await deleteClip(clipId)).error);
    // clip_not_found follows an earlier deletion whose response was lost.
    if (errorCode === undefined || errorCode === 'clip_not_found') {
      showToast({message: t('clips.player.deleted')});
      onDeleted();
    }
  }

  return (
    <ConfirmSheet
      title={t('clips.player.deleteTitle')}
      message={t('clips.player.deleteMessage')}
      confirmLabel={t('clips.player.deleteConfirm')}
      isLoading={isLoading}
      onConfirm={() => void confirmDeletion()}
      onClose={onClose}
      errorMessage={describeRequestError(error)}
    />
  );
}
