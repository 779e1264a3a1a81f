import {useRef, type ReactElement, type ReactNode} from 'react';
import {View} from 'react-native';
import {useToast} from 'components/Toast';
import {t} from 'i18n';
import {useServices} from 'services';
import {styles} from './styles';

interface SummaryCaptureProps {
  onFinish: () => void;
  children: ReactNode;
}

/** Shares `children` as an image once they are laid out. Render it beneath an opaque screen. */
export function SummaryCapture({onFinish, children}: SummaryCaptureProps): ReactElement {
  const {imageSharing} = useServices();
  const showToast = useToast();
  const viewRef = useRef<View>(null);
  const hasStartedRef = useRef(false);

  async function shareImage(): Promise<void> {
    if (hasStartedRef.current) {
      return;
    }
    hasStartedRef.current = true;
    try {
      await imageSharing.shareView(viewRef);
    } catch {
      showToast({message: t('podium.shareFailed')});
    }
    onFinish();
  }

  return (
    <View
      ref={viewRef}
      testID="summary-image"
      aria-hidden
      collapsable={false}
      onLayout={() => void shareImage()}
      style={styles.capture}>
      {children}
    </View>
  );
}
