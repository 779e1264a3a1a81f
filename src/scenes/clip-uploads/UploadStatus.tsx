import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from 'components/Text';
import {isNetworkError} from 'data/api/client';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import type {ClipProgress, ClipUpload} from 'data/redux/slices/clipUploads';
import {describeError, t} from 'i18n';
import {ProgressBar} from 'scenes/clip-list/ProgressBar';
import type {ColorName} from 'theme';
import {styles} from './styles';

const STATUS_COLORS: Record<ClipUpload['status'], ColorName> = {
  draft: 'warning',
  queued: 'textSecondary',
  cancelled: 'warning',
  refused: 'accentText',
};

function describeUpload(
  {status, errorCode}: ClipUpload,
  progress: ClipProgress | null,
  isOffline: boolean,
): string {
  if (progress) {
    return t(`clips.upload.${progress.phase}`, {percent: Math.floor(progress.fraction * 100)});
  }
  if (status === 'queued' && (isOffline || isNetworkError({code: errorCode}))) {
    return t('clips.upload.waitingForSignal');
  }
  if (errorCode === 'premium_lapsed') {
    return t('clips.upload.lapsed');
  }
  return status === 'refused' || errorCode !== null
    ? describeError(errorCode ?? undefined)
    : t(`clips.upload.${status}`);
}

export function useUploadStatus(upload: ClipUpload): {text: string; progress: ClipProgress | null} {
  const isOffline = useAppSelector(selectIsOffline);
  const progress = useAppSelector(({clipUploads}) =>
    clipUploads.progress?.id === upload.id ? clipUploads.progress : null,
  );
  return {text: describeUpload(upload, progress, isOffline), progress};
}

export function UploadStatus({upload}: {upload: ClipUpload}): ReactElement {
  const {text, progress} = useUploadStatus(upload);
  return (
    <View style={styles.status}>
      <Text variant="captionStrong" color={STATUS_COLORS[upload.status]}>
        {text}
      </Text>
      {progress && <ProgressBar label={text} fraction={progress.fraction} />}
    </View>
  );
}
