import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** Explains why an own athlete is read-only. */
export function LapseBanner(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="warning"
      icon="lock-outline"
      title={t('athletes.lapsedTitle')}
      message={t('athletes.lapsedMessage')}
      action={{
        label: t('athletes.renew'),
        onPress: () => navigation.navigate('Paywall', {reason: 'athletes'}),
      }}
    />
  );
}
