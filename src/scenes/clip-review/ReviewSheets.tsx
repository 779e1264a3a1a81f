import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {Sheet} from 'components/Sheet';
import type {ClipUpload} from 'data/redux/slices/clipUploads';
import {t} from 'i18n';
import type {ClipReviewViewModel} from './useClipReviewViewModel';

interface ReviewSheetsProps {
  upload: ClipUpload;
  viewModel: ClipReviewViewModel;
}

export function ReviewSheets({upload, viewModel}: ReviewSheetsProps): ReactElement | null {
  const {activeSheet, setActiveSheet} = viewModel;
  const closeSheet = (): void => setActiveSheet(null);
  if (activeSheet === 'discard') {
    const isInLibrary = upload.photoLibraryStatus === null || upload.photoLibraryStatus === 'saved';
    return (
      <ConfirmSheet
        title={t('clips.review.discardTitle')}
        message={t(isInLibrary ? 'clips.review.discardCopy' : 'clips.review.discardOnlyCopy')}
        confirmLabel={t('clips.review.discardConfirm')}
        onConfirm={viewModel.discardClip}
        onClose={closeSheet}
      />
    );
  }
  const footer = (
    <>
      <Button label={t('clips.review.keep')} onPress={viewModel.keepDraft} />
      <Button
        variant="secondary"
        label={t('clips.review.discardConfirm')}
        onPress={() => setActiveSheet('discard')}
      />
    </>
  );
  return activeSheet === 'leave' ? (
    <Sheet
      title={t('clips.review.leaveTitle')}
      subtitle={t('clips.review.leaveMessage')}
      footer={footer}
      onClose={closeSheet}
    />
  ) : null;
}
