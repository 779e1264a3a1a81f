import {yupResolver} from '@hookform/resolvers/yup';
import {useForm, type Control} from 'react-hook-form';
import {object} from 'yup';
import {normalizeEmail} from '@domain';
import {useRequestCodeMutation} from 'data/api/account';
import {isNetworkError} from 'data/api/client';
import {useAppSelector} from 'data/redux/hooks';
import {emailSchema} from 'data/validation';
import {describeRequestError} from 'i18n/describeRequestError';
import {useAppNavigation} from 'navigation/useAppNavigation';

const schema = object({email: emailSchema});

interface SignInViewModel {
  control: Control<{email: string}>;
  isSessionExpired: boolean;
  isSending: boolean;
  requestError: string | undefined;
  canRetry: boolean;
  sendCode: () => void;
  openPractice: () => void;
}

export function useSignInViewModel(): SignInViewModel {
  const navigation = useAppNavigation();
  const isSessionExpired = useAppSelector(state => state.session.status === 'expired');
  const [requestCode, {isLoading, error}] = useRequestCodeMutation();
  const {control, handleSubmit} = useForm({
    defaultValues: {email: ''},
    resolver: yupResolver(schema),
  });

  const sendCode = handleSubmit(async values => {
    const email = normalizeEmail(values.email);
    const result = await requestCode({email});
    if (!result.error) {
      navigation.navigate('VerifyCode', {email});
    }
  });

  return {
    control,
    isSessionExpired,
    isSending: isLoading,
    requestError: describeRequestError(error),
    canRetry: isNetworkError(error),
    sendCode: () => void sendCode(),
    openPractice: () => navigation.navigate('Practice'),
  };
}
