import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type Control} from 'react-hook-form';
import {object} from 'yup';
import {normalizeName} from '@domain';
import {useUpdateUserMutation} from 'data/api/account';
import {nameSchema} from 'data/validation';
import {describeRequestError} from 'i18n/describeRequestError';

const schema = object({displayName: nameSchema});

export interface DisplayNameViewModel {
  control: Control<{displayName: string}>;
  isSaving: boolean;
  requestError: string | undefined;
  saveName: () => void;
}

export function useDisplayNameViewModel(
  initialName = '',
  onSaved?: () => void,
): DisplayNameViewModel {
  const [updateUser, {isLoading, error}] = useUpdateUserMutation();
  const {control, handleSubmit} = useForm({
    defaultValues: {displayName: initialName},
    resolver: yupResolver(schema),
  });
  const saveName = handleSubmit(async ({displayName}) => {
    const result = await updateUser({displayName: normalizeName(displayName)});
    if (!result.error) {
      onSaved?.();
    }
  });
  return {
    control,
    isSaving: isLoading,
    requestError: describeRequestError(error),
    saveName: () => void saveName(),
  };
}
