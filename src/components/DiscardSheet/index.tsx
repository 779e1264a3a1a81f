import type {ReactElement} from 'react';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {t} from 'i18n';

interface DiscardSheetProps {
  title: string;
  message?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before a form's unsaved input is discarded. */
export function DiscardSheet(props: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...props}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
    />
  );
}
