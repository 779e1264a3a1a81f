import type {ReactElement, ReactNode} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {FieldError} from 'components/TextField';
import {t} from 'i18n';

interface ConfirmSheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
  isLoading?: boolean;
  errorMessage?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  onConfirm,
  onClose,
  isLoading,
  errorMessage,
  children,
}: ConfirmSheetProps): ReactElement {
  const footer = (
    <>
      <Button label={confirmLabel} onPress={onConfirm} isLoading={isLoading} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      {children}
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
