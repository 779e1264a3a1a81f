import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useToast} from 'components/Toast';
import {saveToPhotoLibrary} from 'data/redux/clipImport';
import {selectClipUpload} from 'data/redux/clipSelectors';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import {clipUploadQueued, clipUploadsRemoved, type ClipUpload} from 'data/redux/slices/clipUploads';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useServices} from 'services';

type SheetName = 'leave' | 'discard';

export interface ClipReviewViewModel {
  /** Undefined once the clip is uploaded or discarded, while the screen closes. */
  upload: ClipUpload | undefined;
  isFocused: boolean;
  activeSheet: SheetName | null;
  setActiveSheet: (name: SheetName | null) => void;
  attachClip: () => void;
  keepDraft: () => void;
  discardClip: () => void;
  retryLibrarySave: () => void;
}

export function useClipReviewViewModel(clipId: string): ClipReviewViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const {haptics, openSettings} = useServices();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const upload = useAppSelector(state => selectClipUpload(state, clipId));
  const [activeSheet, setActiveSheet] = useState<SheetName | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const shouldClose = isFinished || !upload;

  usePreventRemove(upload?.status === 'draft' && !shouldClose, () => setActiveSheet('leave'));
  // In an effect, so that usePreventRemove has been disabled first.
  useEffect(() => {
    if (shouldClose && isFocused) {
      navigation.goBack();
    }
  }, [shouldClose, isFocused, navigation]);

  async function retryLibrarySave(): Promise<void> {
    if (upload && (await dispatch(saveToPhotoLibrary(upload))) === 'denied') {
      openSettings();
    }
  }

  return {
    upload,
    isFocused,
    activeSheet,
    setActiveSheet,
    attachClip() {
      dispatch(clipUploadQueued(clipId));
      haptics.confirmSave();
      showToast({message: t(isOffline ? 'clips.review.attachedOffline' : 'clips.review.attached')});
      setIsFinished(true);
    },
    keepDraft: () => setIsFinished(true),
    discardClip: () => dispatch(clipUploadsRemoved([clipId])),
    retryLibrarySave: () => void retryLibrarySave(),
  };
}
