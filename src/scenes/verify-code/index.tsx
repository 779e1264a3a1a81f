import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import {t} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {styles} from './styles';
import {useVerifyCodeViewModel} from './useVerifyCodeViewModel';

export function VerifyCodeScreen({route}: ScreenProps<'VerifyCode'>): ReactElement {
  const {email} = route.params;
  const viewModel = useVerifyCodeViewModel(email);
  return (
    <Screen
      header={<Header />}
      footer={
        <Button
          label={t(viewModel.canRetry ? 'common.retry' : 'auth.signIn')}
          isLoading={viewModel.isVerifying}
          onPress={viewModel.submitCode}
        />
      }>
      <Text role="heading" variant="heading">
        {t('auth.codeTitle')}
      </Text>
      <Text color="textSecondary">{t('auth.codeHint', {email})}</Text>
      <TextField
        label={t('auth.code')}
        placeholder="······"
        variant="score"
        value={viewModel.code}
        error={viewModel.errorMessage}
        onChangeText={viewModel.changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <Button
        variant="text"
        label={t('auth.resendCode')}
        isLoading={viewModel.isResending}
        onPress={viewModel.resendCode}
      />
    </Screen>
  );
}
