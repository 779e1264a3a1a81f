import type {ReactElement} from 'react';
import {View} from 'react-native';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {getListItemStyle} from 'components/List';
import {Section} from 'components/Section';
import {Skeleton} from 'components/Skeleton';
import {Text} from 'components/Text';
import {VirtualList} from 'components/VirtualList';
import type {RosterAthlete} from 'data/api/athletes';
import {useGetClipUsageQuery} from 'data/api/clips';
import {selectOwnClipUploads} from 'data/redux/clipSelectors';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {t} from 'i18n';
import {formatFileSize} from 'i18n/formatClips';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {UploadList} from 'scenes/clip-uploads/UploadList';
import {ClipRow} from './ClipRow';
import {ProgressBar} from './ProgressBar';
import {styles} from './styles';
import {useClips} from './useClips';

function StorageUsage(): ReactElement | null {
  const {data: usage} = useGetClipUsageQuery();
  if (!usage) {
    return null;
  }
  const text = t('clips.list.usage', {
    used: formatFileSize(usage.usedBytes),
    quota: formatFileSize(usage.quotaBytes),
  });
  return (
    <Section title={t('clips.list.storage')} style={styles.usage}>
      <ProgressBar label={text} fraction={usage.usedBytes / usage.quotaBytes} />
      <Text variant="caption" color="textSecondary">
        {text}
      </Text>
    </Section>
  );
}

function EmptyClipList({isOwner}: {isOwner: boolean}): ReactElement {
  const isPremium = useAppSelector(selectPlanStatus) === 'premium';
  const ownerMessage = t(isPremium ? 'clips.list.emptyMessage' : 'clips.list.lockedMessage');
  return (
    <EmptyState
      illustration="kick"
      title={t('clips.list.emptyTitle')}
      message={isOwner ? ownerMessage : t('clips.list.emptyLinkedMessage')}
    />
  );
}

interface ClipListProps {
  athlete: RosterAthlete;
  /** Scrolls with the list. */
  header: ReactElement;
}

export function ClipList({athlete: {id: athleteId, isOwner}, header}: ClipListProps): ReactElement {
  const navigation = useAppNavigation();
  const {clips, errorCode, refetchClips} = useClips(athleteId);
  const uploads = useAppSelector(selectOwnClipUploads).filter(
    upload => upload.athleteId === athleteId,
  );
  const clipCount = clips?.length ?? 0;

  let footer: ReactElement | null = null;
  if (!clips) {
    footer = errorCode ? <ErrorState code={errorCode} onRetry={refetchClips} /> : <Skeleton />;
  } else if (clipCount === 0 && uploads.length === 0) {
    footer = <EmptyClipList isOwner={isOwner} />;
  } else if (isOwner) {
    footer = <StorageUsage />;
  }

  return (
    <VirtualList
      data={clips}
      keyExtractor={({id}) => id}
      renderItem={({item, index}) => (
        <ClipRow
          clip={item}
          onPress={() => navigation.navigate('ClipPlayer', {athleteId, clipId: item.id})}
          style={getListItemStyle(index === 0, index === clipCount - 1)}
        />
      )}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {uploads.length > 0 && (
            <Section title={t('clips.unsent.section')}>
              <UploadList uploads={uploads} />
            </Section>
          )}
        </View>
      }
      ListFooterComponent={footer}
    />
  );
}
