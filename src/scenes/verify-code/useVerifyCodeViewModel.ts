import {useState} from 'react';
import {useToast} from 'components/Toast';
import {useRequestCodeMutation, useVerifyCodeMutation} from 'data/api/account';
import {getErrorCode, isNetworkError} from 'data/api/client';
import {useAppDispatch} from 'data/redux/hooks';
import {startSession} from 'data/redux/sessionActions';
import {describeError, t} from 'i18n';
import {describeRequestError} from 'i18n/describeRequestError';

const CODE_LENGTH = 6;

interface VerifyCodeViewModel {
  code: string;
  errorMessage: string | undefined;
  isVerifying: boolean;
  isResending: boolean;
  canRetry: boolean;
  changeCode: (text: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

/** Pasted text can hold the code among other words and numbers, or split by a space. */
function extractCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function useVerifyCodeViewModel(email: string): VerifyCodeViewModel {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const [requestCode, codeRequest] = useRequestCodeMutation();

  async function signIn(enteredCode: string): Promise<void> {
    if (enteredCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.codeIncomplete'));
      return;
    }
    setErrorMessage(undefined);
    try {
      await dispatch(startSession(await verifyCode({email, code: enteredCode}).unwrap()));
    } catch (error) {
      setErrorMessage(describeError(getErrorCode(error)));
    }
  }

  function changeCode(text: string): void {
    const enteredCode = extractCode(text);
    if (enteredCode !== code) {
      setCode(enteredCode);
      setErrorMessage(undefined);
      if (enteredCode.length === CODE_LENGTH) {
        void signIn(enteredCode);
      }
    }
  }

  async function resendCode(): Promise<void> {
    const {error} = await requestCode({email});
    setErrorMessage(describeRequestError(error));
    if (!error) {
      setCode('');
      showToast({message: t('auth.codeResent')});
    }
  }

  return {
    code,
    errorMessage,
    isVerifying: verification.isLoading,
    isResending: codeRequest.isLoading,
    canRetry: isNetworkError(verification.error),
    changeCode,
    submitCode: () => void signIn(code),
    resendCode: () => void resendCode(),
  };
}
