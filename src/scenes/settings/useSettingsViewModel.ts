import {useState} from 'react';
import type {User} from 'data/api/types';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectOwnCommands} from 'data/redux/selectors';
import {signOut} from 'data/redux/sessionActions';

interface SettingsViewModel {
  user: User | null;
  unsentCount: number;
  isConfirmingSignOut: boolean;
  requestSignOut: () => void;
  confirmSignOut: () => void;
  cancelSignOut: () => void;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const user = useAppSelector(state => state.session.user);
  const unsentCount = useAppSelector(state => selectOwnCommands(state).length);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const confirmSignOut = (): void => dispatch(signOut());
  return {
    user,
    unsentCount,
    isConfirmingSignOut,
    requestSignOut: unsentCount > 0 ? () => setIsConfirmingSignOut(true) : confirmSignOut,
    confirmSignOut,
    cancelSignOut: () => setIsConfirmingSignOut(false),
  };
}
