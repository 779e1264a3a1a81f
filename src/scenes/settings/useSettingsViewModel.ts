import {useState} from 'react';
import type {User} from 'data/api/types';
import {selectOwnClipUploads} from 'data/redux/clipSelectors';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectPendingReceipts} from 'data/redux/receipts';
import {selectOwnCommands} from 'data/redux/selectors';
import {signOut} from 'data/redux/sessionActions';
import {preferencesChanged} from 'data/redux/slices/preferences';
import {t} from 'i18n';

type SheetName = 'name' | 'signOut' | 'deletion';

interface SignOutWarning {
  title: string;
  message: string;
  confirmLabel: string;
}

interface SettingsViewModel {
  user: User | null;
  isLargeText: boolean;
  activeSheet: SheetName | undefined;
  /** What signing out would discard, if anything. */
  signOutWarning: SignOutWarning | undefined;
  setLargeText: (isLargeText: boolean) => void;
  openSheet: (name: SheetName) => void;
  closeSheet: () => void;
  requestSignOut: () => void;
  confirmSignOut: () => void;
}

function useSignOutWarning(): SignOutWarning | undefined {
  const unsentCount = useAppSelector(state => selectOwnCommands(state).length);
  const clipCount = useAppSelector(state => selectOwnClipUploads(state).length);
  const hasPendingReceipt = useAppSelector(state => selectPendingReceipts(state).length > 0);
  if (clipCount > 0) {
    return {
      title: t('clips.unsent.waitingCount', {count: clipCount}),
      message: t('clips.unsent.signOutMessage'),
      confirmLabel: t('settings.signOutAnyway'),
    };
  }
  if (unsentCount > 0) {
    return {
      title: t('settings.unsentTitle', {count: unsentCount}),
      message: t('settings.unsentMessage'),
      confirmLabel: t('settings.signOutAnyway'),
    };
  }
  if (hasPendingReceipt) {
    return {
      title: t('settings.unconfirmedPurchaseTitle'),
      message: t('settings.unconfirmedPurchaseMessage'),
      confirmLabel: t('settings.signOut'),
    };
  }
  return undefined;
}

export function useSettingsViewModel(): SettingsViewModel {
  const dispatch = useAppDispatch();
  const [activeSheet, setActiveSheet] = useState<SheetName>();
  const signOutWarning = useSignOutWarning();
  const confirmSignOut = (): void => dispatch(signOut());
  return {
    user: useAppSelector(state => state.session.user),
    isLargeText: useAppSelector(state => state.preferences.isLargeText),
    activeSheet,
    signOutWarning,
    setLargeText: isLargeText => dispatch(preferencesChanged({isLargeText})),
    openSheet: setActiveSheet,
    closeSheet: () => setActiveSheet(undefined),
    requestSignOut: signOutWarning ? () => setActiveSheet('signOut') : confirmSignOut,
    confirmSignOut,
  };
}
