import {
  createContext,
  use,
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from 'components/Text';
import {useTypography} from 'theme';
import {FOOTER_CLEARANCE, styles} from './styles';

const DURATION_MS = 3000;
const DURATION_WITH_ACTION_MS = 6000;

export interface Toast {
  message: string;
  action?: {label: string; onPress: () => void};
}

/** Null hides the current toast. */
type ShowToast = (toast: Toast | null) => void;

const ShowToastContext = createContext<ShowToast>(() => undefined);

export function useToast(): ShowToast {
  return use(ShowToastContext);
}

export function ToastHost({children}: {children: ReactNode}): ReactElement {
  const [currentState, setState] = useState<{toast: Toast | null; key: number}>({
    toast: null,
    key: 0,
  });
  // Deferred, so that the change which a toast confirms is painted first.
  const {toast, key} = useDeferredValue(currentState);
  const showToast = useCallback<ShowToast>(
    next => setState(state => ({toast: next, key: state.key + 1})),
    [],
  );
  const {bottom} = useSafeAreaInsets();
  const labelStyle = useTypography('bodyStrong', 1.3).style;
  return (
    <ShowToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={key}
          visible
          duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
          onDismiss={() => setState(state => (state.key === key ? {...state, toast: null} : state))}
          action={
            toast.action && {
              ...toast.action,
              accessibilityLabel: toast.action.label,
              labelStyle,
              contentStyle: styles.action,
            }
          }
          wrapperStyle={{paddingBottom: bottom + FOOTER_CLEARANCE}}
          style={styles.snackbar}>
          <Text variant="captionStrong">{toast.message}</Text>
        </Snackbar>
      )}
    </ShowToastContext>
  );
}
