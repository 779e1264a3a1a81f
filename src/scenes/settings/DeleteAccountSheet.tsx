import {useState, type ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {FieldError} from 'components/TextField';
import {useToast} from 'components/Toast';
import {deleteAccount} from 'data/redux/deleteAccount';
import {useAppDispatch} from 'data/redux/hooks';
import {describeError, t} from 'i18n';

export function DeleteAccountSheet({onClose}: {onClose: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmDeletion(): Promise<void> {
    setIsDeleting(true);
    setErrorMessage(undefined);
    const error = await dispatch(deleteAccount());
    setIsDeleting(false);
    if (!error) {
      showToast({message: t('settings.accountDeleted')});
    } else if (error.code === 'unauthorized') {
      // The session has ended and the sheet with it.
      showToast({message: t('settings.deletionUnconfirmed')});
    } else {
      setErrorMessage(describeError(error.code));
    }
  }

  const footer = (
    <>
      <FieldError message={errorMessage} />
      <Button
        label={t('settings.confirmDelete')}
        isLoading={isDeleting}
        onPress={() => void confirmDeletion()}
      />
      <Button
        label={t('settings.keepAccount')}
        variant="secondary"
        isDisabled={isDeleting}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet title={t('settings.deleteTitle')} onClose={onClose} footer={footer}>
      <Text color="textSecondary">{t('settings.deleteMessage')}</Text>
      <Banner
        icon="credit-card-outline"
        tone="warning"
        title={t('settings.subscriptionTitle')}
        message={t('settings.subscriptionMessage')}
      />
    </Sheet>
  );
}
