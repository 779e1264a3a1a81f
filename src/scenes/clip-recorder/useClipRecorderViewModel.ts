import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState, type RefObject} from 'react';
import {MAX_CLIP_DURATION_SEC} from '@domain';
import {useToast} from 'components/Toast';
import {useKeepAwake} from 'data/hooks/useKeepAwake';
import {importLibraryVideo, importRecording, type ClipImport} from 'data/redux/clipImport';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectUserId} from 'data/redux/selectors';
import type {ClipTarget} from 'data/redux/slices/clipUploads';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useServices} from 'services';
import type {ViewfinderHandle} from 'services/clips';

export type RecorderState =
  | {phase: 'idle'; errorCode?: string}
  | {phase: 'recording'; startedAtMs: number}
  | {phase: 'saving'}
  | {phase: 'stored'; clipId: string};

export interface ClipRecorderViewModel {
  state: RecorderState;
  viewfinderRef: RefObject<ViewfinderHandle | null>;
  isFocused: boolean;
  isConfirmingStop: boolean;
  startRecording: () => void;
  stopRecording: () => void;
  continueRecording: () => void;
  pickVideo: () => void;
}

function toRecorderState(result: ClipImport | null): RecorderState {
  return result && 'id' in result
    ? {phase: 'stored', clipId: result.id}
    : {phase: 'idle', errorCode: result?.importErrorCode};
}

export function useClipRecorderViewModel(target: ClipTarget): ClipRecorderViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {haptics} = useServices();
  const isFocused = useIsFocused();
  const ownedTarget = {...target, userId: useAppSelector(selectUserId) ?? ''};
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [state, setState] = useState<RecorderState>({phase: 'idle'});
  const [isBackRequested, setIsBackRequested] = useState(false);
  const isRecording = state.phase === 'recording';

  useKeepAwake(true);
  usePreventRemove(isRecording, () => setIsBackRequested(true));
  useEffect(() => {
    // `replace` acts on the top screen, which a notification may have opened.
    if (state.phase === 'stored' && isFocused) {
      navigation.replace('ClipReview', {clipId: state.clipId});
    }
  }, [state, isFocused, navigation]);

  async function recordClip(): Promise<void> {
    haptics.confirmKey();
    setIsBackRequested(false);
    setState({phase: 'recording', startedAtMs: Date.now()});
    const recording = await viewfinderRef.current
      ?.recordVideo(MAX_CLIP_DURATION_SEC)
      .catch(() => undefined);
    if (!recording) {
      setState({phase: 'idle', errorCode: 'recording_failed'});
      return;
    }
    setState({phase: 'saving'});
    const result = await dispatch(importRecording(ownedTarget, recording.uri));
    if (recording.isInterrupted && 'id' in result) {
      showToast({message: t('clips.recorder.interrupted')});
    }
    setState(toRecorderState(result));
  }

  async function pickVideo(): Promise<void> {
    setState({phase: 'saving'});
    setState(toRecorderState(await dispatch(importLibraryVideo(ownedTarget))));
  }

  return {
    state,
    viewfinderRef,
    isFocused,
    isConfirmingStop: isRecording && isBackRequested,
    startRecording: () => void recordClip(),
    stopRecording: () => viewfinderRef.current?.stopRecording(),
    continueRecording: () => setIsBackRequested(false),
    pickVideo: () => void pickVideo(),
  };
}
