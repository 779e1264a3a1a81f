import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {useClipCaption} from 'data/hooks/useClipCaption';
import {describeError, t} from 'i18n';
import {joinDetails} from 'i18n/format';
import type {ScreenProps} from 'navigation/types';
import {useServices} from 'services';
import {RecorderControls} from './RecorderControls';
import {RecorderStatus} from './RecorderStatus';
import {styles} from './styles';
import {useCameraAccess, type CameraAccess} from './useCameraAccess';
import {useClipRecorderViewModel} from './useClipRecorderViewModel';

function BlockerAction({access}: {access: CameraAccess}): ReactElement {
  const {openSettings} = useServices();
  switch (access.blocker) {
    case 'request':
      return (
        <Button
          icon="video"
          label={t('clips.recorder.allow')}
          onPress={access.requestPermissions}
        />
      );
    case 'cameraFailed':
      return <Button icon="refresh" label={t('common.retry')} onPress={access.restartCamera} />;
    default:
      return <Button icon="cog" label={t('clips.recorder.openSettings')} onPress={openSettings} />;
  }
}

export function ClipRecorderScreen({route}: ScreenProps<'ClipRecorder'>): ReactElement {
  const {Viewfinder} = useServices().videoCamera;
  const viewModel = useClipRecorderViewModel(route.params);
  const access = useCameraAccess();
  const {athleteName, title} = useClipCaption(route.params);
  const {state} = viewModel;
  const {blocker} = access;
  const header = <Header title={t('clips.add')} subtitle={joinDetails(athleteName, title)} />;
  const errorBanner = state.phase === 'idle' && state.errorCode !== undefined && (
    <Banner tone="error" icon="alert-circle-outline" title={describeError(state.errorCode)} />
  );

  if (blocker) {
    const footer = (
      <>
        <BlockerAction access={access} />
        {blocker === 'microphoneDenied' ? (
          <Button
            variant="secondary"
            icon="microphone-off"
            label={t('clips.recorder.withoutSound')}
            onPress={access.skipAudio}
          />
        ) : (
          <Button
            variant="secondary"
            icon="image-multiple"
            label={t('clips.recorder.library')}
            isLoading={state.phase !== 'idle'}
            onPress={viewModel.pickVideo}
          />
        )}
      </>
    );
    return (
      <Screen header={header} footer={footer}>
        {errorBanner}
        <EmptyState
          illustration={blocker === 'request' ? 'kick' : 'guard'}
          title={t(`clips.recorder.${blocker}.title`)}
          message={t(`clips.recorder.${blocker}.message`)}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={<RecorderControls viewModel={viewModel} isReady={access.isReady} />}
      hasFooterBorder={false}
      isScrollable={false}>
      <View style={styles.viewfinder}>
        <Viewfinder
          ref={viewModel.viewfinderRef}
          isActive={viewModel.isFocused}
          hasAudio={access.hasAudio}
          onReady={access.reportReady}
          onError={access.reportError}
        />
        <View style={styles.overlay}>
          <RecorderStatus state={state} hasAudio={access.hasAudio} />
          {errorBanner}
        </View>
      </View>
      {viewModel.isConfirmingStop && (
        <ConfirmSheet
          title={t('clips.recorder.leaveTitle')}
          message={t('clips.recorder.leaveMessage')}
          confirmLabel={t('clips.recorder.leaveConfirm')}
          cancelLabel={t('clips.recorder.leaveCancel')}
          onConfirm={viewModel.stopRecording}
          onClose={viewModel.continueRecording}
        />
      )}
    </Screen>
  );
}
