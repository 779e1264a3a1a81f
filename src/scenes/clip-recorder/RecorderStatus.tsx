import {useEffect, useState, type ReactElement} from 'react';
import {MAX_CLIP_DURATION_SEC} from '@domain';
import {Icon} from 'components/Icon';
import {Pill} from 'components/Pill';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatDuration} from 'i18n/formatClips';
import {styles} from './styles';
import type {RecorderState} from './useClipRecorderViewModel';

const TIMER_INTERVAL_MS = 250;

function RecordingTimer({startedAtMs}: {startedAtMs: number}): ReactElement {
  const [elapsedSec, setElapsedSec] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSec(Math.floor((Date.now() - startedAtMs) / 1000)),
      TIMER_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAtMs]);
  return (
    <Row role="timer" gap="sm" style={styles.timer}>
      <Icon name="circle" size={12} />
      <Text variant="title" maxScale={1.3}>
        {t('clips.recorder.timer', {
          elapsed: formatDuration(Math.min(elapsedSec, MAX_CLIP_DURATION_SEC)),
          limit: formatDuration(MAX_CLIP_DURATION_SEC),
        })}
      </Text>
    </Row>
  );
}

interface RecorderStatusProps {
  state: RecorderState;
  hasAudio: boolean;
}

export function RecorderStatus({state, hasAudio}: RecorderStatusProps): ReactElement {
  return (
    <Row style={styles.status}>
      {state.phase === 'recording' && <RecordingTimer startedAtMs={state.startedAtMs} />}
      {state.phase === 'saving' && <Pill tone="strong" text={t('clips.recorder.saving')} />}
      {state.phase === 'idle' && (
        <Pill
          tone="strong"
          icon={hasAudio ? 'microphone' : 'microphone-off'}
          text={t(hasAudio ? 'clips.recorder.hint' : 'clips.recorder.silentHint')}
        />
      )}
    </Row>
  );
}
