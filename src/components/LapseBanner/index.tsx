import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** Explains why the user's athletes or opponents are read-only. */
export function LapseBanner({reason}: {reason: 'athletes' | 'opponents'}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      title={t('common.lapsedTitle')}
      message={t(`${reason}.lapsedMessage`)}
      action={{
        label: t('common.renew'),
        onPress: () => navigation.navigate('Paywall', {reason}),
      }}
    />
  );
}
