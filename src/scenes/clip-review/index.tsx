import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {useClipCaption} from 'data/hooks/useClipCaption';
import type {ClipUpload} from 'data/redux/slices/clipUploads';
import {describeError, t} from 'i18n';
import {joinDetails} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {UploadStatus} from 'scenes/clip-uploads/UploadStatus';
import {useUploadAction} from 'scenes/clip-uploads/useUploadAction';
import {useServices} from 'services';
import {ReviewSheets} from './ReviewSheets';
import {styles} from './styles';
import {useClipReviewViewModel, type ClipReviewViewModel} from './useClipReviewViewModel';

interface ReviewProps {
  upload: ClipUpload;
  viewModel: ClipReviewViewModel;
}

function Note({icon, text}: {icon: IconName; text: string}): ReactElement {
  return (
    <Row gap="sm">
      <Icon name={icon} color="textSecondary" size={18} />
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {text}
      </Text>
    </Row>
  );
}

function ClipReview({upload, viewModel}: ReviewProps): ReactElement {
  const {VideoPlayer, clipFiles} = useServices();
  const {athleteName, title} = useClipCaption(upload);
  const uploadAction = useUploadAction(upload);
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const libraryStatus = upload.photoLibraryStatus;

  const footer = (
    <Row align="stretch">
      <Button
        variant="secondary"
        label={t('common.discard')}
        onPress={() => viewModel.setActiveSheet('discard')}
      />
      {uploadAction ? (
        <Button
          variant={upload.status === 'queued' ? 'secondary' : 'primary'}
          label={uploadAction.label}
          isFlexible
          onPress={uploadAction.onPress}
        />
      ) : (
        <Button label={t('clips.attach')} isFlexible onPress={viewModel.attachClip} />
      )}
    </Row>
  );

  return (
    <Screen
      header={<Header title={t('clips.review.title')} subtitle={joinDetails(athleteName, title)} />}
      footer={footer}
      contentStyle={styles.content}>
      <View style={styles.player}>
        <VideoPlayer
          uri={clipFiles.getUri(upload.originalPath)}
          isPaused={!viewModel.isFocused || viewModel.activeSheet !== null}
          onError={() => setHasPlaybackFailed(true)}
        />
      </View>
      {hasPlaybackFailed && (
        <Banner tone="error" icon="alert-circle-outline" title={describeError('playback_failed')} />
      )}
      {upload.status !== 'draft' && <UploadStatus upload={upload} />}
      {(libraryStatus === 'denied' || libraryStatus === 'failed') && (
        <Banner
          tone="warning"
          icon="image-off-outline"
          title={t(`clips.review.${libraryStatus}.title`)}
          message={t(`clips.review.${libraryStatus}.message`)}
          action={{
            label: t(`clips.review.${libraryStatus}.action`),
            onPress: viewModel.retryLibrarySave,
          }}
        />
      )}
      {libraryStatus === 'saved' && <Note icon="check" text={t('clips.review.savedToLibrary')} />}
      <Note icon="lock-outline" text={t('clips.review.privacy')} />
      <ReviewSheets upload={upload} viewModel={viewModel} />
    </Screen>
  );
}

export function ClipReviewScreen({route}: ScreenProps<'ClipReview'>): ReactElement | null {
  const viewModel = useClipReviewViewModel(route.params.clipId);
  return viewModel.upload ? <ClipReview upload={viewModel.upload} viewModel={viewModel} /> : null;
}
