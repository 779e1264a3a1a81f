import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {FormField} from 'components/TextField';
import {t} from 'i18n';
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
      <FormField
        control={viewModel.control}
        name="displayName"
        label={t('auth.name')}
        error={viewModel.requestError}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={viewModel.saveName}
      />
    </Sheet>
  );
}
