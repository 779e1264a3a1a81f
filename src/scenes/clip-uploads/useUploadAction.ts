import type {IconName} from 'components/Icon';
import {useAppDispatch} from 'data/redux/hooks';
import {
  clipUploadCancelled,
  clipUploadQueued,
  type ClipUpload,
} from 'data/redux/slices/clipUploads';
import {t} from 'i18n';

interface UploadAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Cancel or Retry. A draft has neither. */
export function useUploadAction({id, status}: ClipUpload): UploadAction | undefined {
  const dispatch = useAppDispatch();
  if (status === 'draft') {
    return undefined;
  }
  return status === 'queued'
    ? {
        icon: 'close',
        label: t('clips.upload.cancel'),
        onPress: () => dispatch(clipUploadCancelled(id)),
      }
    : {
        icon: 'refresh',
        label: t('clips.upload.retry'),
        onPress: () => dispatch(clipUploadQueued(id)),
      };
}
