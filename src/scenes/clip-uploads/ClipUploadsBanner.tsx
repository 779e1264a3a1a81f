import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {selectOwnClipUploads} from 'data/redux/clipSelectors';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';

/** Leads to the clips that are only on this phone, including a draft from before a restart. */
export function ClipUploadsBanner(): ReactElement | null {
  const navigation = useAppNavigation();
  const uploads = useAppSelector(selectOwnClipUploads);
  const isOffline = useAppSelector(selectIsOffline);
  const needsAction = uploads.some(({status}) => status !== 'queued');
  const titleKey = needsAction || isOffline ? 'waitingCount' : 'uploadingCount';
  return uploads.length > 0 ? (
    <Banner
      tone={needsAction ? 'warning' : 'neutral'}
      icon="video-outline"
      title={t(`clips.unsent.${titleKey}`, {count: uploads.length})}
      action={{label: t('clips.unsent.review'), onPress: () => navigation.navigate('ClipUploads')}}
    />
  ) : null;
}
