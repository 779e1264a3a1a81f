import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Illustration} from 'assets/illustrations';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {FormField} from 'components/TextField';
import {t} from 'i18n';
import {styles} from './styles';
import {useSignInViewModel} from './useSignInViewModel';

const ILLUSTRATION_HEIGHT_RATIO = 0.33;

export function SignInScreen(): ReactElement {
  const viewModel = useSignInViewModel();
  const {height} = useWindowDimensions();

  const footer = (
    <>
      <FormField
        control={viewModel.control}
        name="email"
        label={t('auth.email')}
        error={viewModel.requestError}
        icon="email-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={viewModel.sendCode}
      />
      <Button
        label={t(viewModel.canRetry ? 'common.retry' : 'auth.sendCode')}
        isLoading={viewModel.isSending}
        onPress={viewModel.sendCode}
      />
      <Button label={t('practice.tryFirst')} variant="text" onPress={viewModel.openPractice} />
      <Text variant="caption" color="textSecondary" align="center" maxScale={1}>
        {t('common.disclaimer')}
      </Text>
    </>
  );

  return (
    <Screen footer={footer} hasFooterBorder={false}>
      {viewModel.isSessionExpired && (
        <Banner
          tone="warning"
          icon="lock-clock"
          title={t('auth.sessionExpired')}
          message={t('auth.sessionExpiredHint')}
        />
      )}
      <View style={styles.hero}>
        <Illustration name="kick" size={height * ILLUSTRATION_HEIGHT_RATIO} />
        <Text role="heading" variant="score">
          {t('common.appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.tagline')}
        </Text>
      </View>
    </Screen>
  );
}
