import {useEffect} from 'react';
import {useToast} from 'components/Toast';
import {t} from 'i18n';

interface ObsoleteSheetProps {
  message?: string;
  onClose: () => void;
}

/** Closes a sheet whose subject another scorer has settled or removed meanwhile. */
export function ObsoleteSheet({
  message = t('ringLive.conflict.settled'),
  onClose,
}: ObsoleteSheetProps): null {
  const showToast = useToast();
  useEffect(() => {
    showToast({message});
    onClose();
  }, [message, onClose, showToast]);
  return null;
}
