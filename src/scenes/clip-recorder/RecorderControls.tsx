import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {styles} from './styles';
import type {ClipRecorderViewModel} from './useClipRecorderViewModel';

interface RecorderControlsProps {
  viewModel: ClipRecorderViewModel;
  isReady: boolean;
}

export function RecorderControls({viewModel, isReady}: RecorderControlsProps): ReactElement {
  const isIdle = viewModel.state.phase === 'idle';
  const isRecording = viewModel.state.phase === 'recording';
  return (
    <Row>
      <View style={styles.side}>
        {!isRecording && (
          <Touchable
            label={t('clips.recorder.library')}
            disabled={!isIdle}
            onPress={viewModel.pickVideo}
            style={styles.library}>
            <Icon name="image-multiple" size={28} />
            <Text variant="label" maxScale={1.3}>
              {t('clips.recorder.libraryShort')}
            </Text>
          </Touchable>
        )}
      </View>
      <Touchable
        label={t(isRecording ? 'clips.recorder.stop' : 'clips.recorder.start')}
        disabled={!isRecording && !(isIdle && isReady)}
        onPress={isRecording ? viewModel.stopRecording : viewModel.startRecording}
        style={styles.shutter}>
        <View style={isRecording ? styles.stopSymbol : styles.recordSymbol} />
      </Touchable>
      <View style={styles.side} />
    </Row>
  );
}
