import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline, selectPendingCommands, selectRefusedCommands} from 'data/redux/selectors';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** Says, for all rings together, what the server refused and whether it can be reached. */
export function SyncBanners(): ReactElement {
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const refusedCount = useAppSelector(state => selectRefusedCommands(state).length);
  const pendingCount = useAppSelector(state => selectPendingCommands(state).length);
  const action = {label: t('home.review'), onPress: () => navigation.navigate('Unsent')};
  return (
    <>
      {refusedCount > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          title={t('home.refusedCount', {count: refusedCount})}
          action={action}
        />
      )}
      {isOffline && (
        <Banner
          icon="cloud-off-outline"
          title={t('home.offlineTitle')}
          message={
            pendingCount > 0 ? t('home.pendingCount', {count: pendingCount}) : t('home.offlineHint')
          }
          action={pendingCount > 0 ? action : undefined}
        />
      )}
    </>
  );
}
