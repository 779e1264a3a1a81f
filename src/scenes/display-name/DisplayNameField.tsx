import type {ReactElement} from 'react';
import {FormField} from 'components/TextField';
import {t} from 'i18n';
import type {DisplayNameViewModel} from './useDisplayNameViewModel';

export function DisplayNameField({viewModel}: {viewModel: DisplayNameViewModel}): ReactElement {
  return (
    <FormField
      control={viewModel.control}
      name="displayName"
      label={t('auth.name')}
      placeholder={t('auth.namePlaceholder')}
      error={viewModel.requestError}
      autoComplete="name"
      autoCapitalize="words"
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={viewModel.saveName}
    />
  );
}
