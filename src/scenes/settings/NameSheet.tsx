import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {t} from 'i18n';
import {DisplayNameField} from 'scenes/display-name/DisplayNameField';
import {useDisplayNameViewModel} from 'scenes/display-name/useDisplayNameViewModel';

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({displayName, onClose}: NameSheetProps): ReactElement {
  const viewModel = useDisplayNameViewModel(displayName, onClose);
  return (
    <Sheet
      title={t('settings.editName')}
      subtitle={t('auth.nameHint')}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          isLoading={viewModel.isSaving}
          onPress={viewModel.saveName}
        />
      }>
      <DisplayNameField viewModel={viewModel} />
    </Sheet>
  );
}
