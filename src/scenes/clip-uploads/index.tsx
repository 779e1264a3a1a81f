import type {ReactElement} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {selectOwnClipUploads} from 'data/redux/clipSelectors';
import {useAppSelector} from 'data/redux/hooks';
import {t} from 'i18n';
import {UploadList} from './UploadList';

export function ClipUploadsScreen(): ReactElement {
  const uploads = useAppSelector(selectOwnClipUploads);
  return (
    <Screen header={<Header title={t('clips.unsent.title')} />}>
      {uploads.length > 0 ? (
        <>
          <UploadList uploads={uploads} showsAthlete />
          <Text variant="caption" color="textSecondary">
            {t('clips.unsent.message')}
          </Text>
        </>
      ) : (
        <EmptyState
          illustration="bow"
          title={t('clips.unsent.emptyTitle')}
          message={t('clips.unsent.emptyMessage')}
        />
      )}
    </Screen>
  );
}
