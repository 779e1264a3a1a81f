import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useAppNavigation} from './useAppNavigation';

export interface LeavePrompt {
  /** Leaves the screen. */
  onConfirm: () => void;
  onClose: () => void;
}

/** Holds back Back and its gesture while `hasUnsavedInput`, and returns the handlers of the question. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeavePrompt | undefined {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({data}) => setBlockedAction(data.action));
  return (
    blockedAction && {
      onConfirm: () => navigation.dispatch(blockedAction),
      onClose: () => setBlockedAction(undefined),
    }
  );
}
