import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';

export function OpponentLapseBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const action = {
    label: t('opponents.renew'),
    onPress: () => navigation.navigate('Paywall', {reason: 'opponents'}),
  };
  return useAppSelector(selectPlanStatus) === 'lapsed' ? (
    <Banner
      tone="warning"
      icon="lock-outline"
      title={t('opponents.lapsedTitle')}
      message={t('opponents.lapsedMessage')}
      action={action}
    />
  ) : null;
}
