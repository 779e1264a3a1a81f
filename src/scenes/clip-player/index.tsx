import {useIsFocused} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {getListItemStyle} from 'components/List';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/Section';
import {VirtualList} from 'components/VirtualList';
import {useListAthletesQuery} from 'data/api/athletes';
import {useClipCaption} from 'data/hooks/useClipCaption';
import {describeError, t} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {ClipRow} from 'scenes/clip-list/ClipRow';
import {useClips} from 'scenes/clip-list/useClips';
import {DeleteClipSheet} from './DeleteClipSheet';
import {PlayerPanel} from './PlayerPanel';
import {styles} from './styles';

type PlayerProps = ScreenProps<'ClipPlayer'> & {isOwner: boolean};

function ClipPlayer({route, navigation, isOwner}: PlayerProps): ReactElement {
  const {athleteId, clipId} = route.params;
  const isFocused = useIsFocused();
  const {clips = []} = useClips(athleteId);
  const clip = clips.find(({id}) => id === clipId);
  const {athleteName, title} = useClipCaption(clip ?? {athleteId, ringId: null});
  const [isDeleting, setIsDeleting] = useState(false);

  const header = (
    <Header title={title} subtitle={athleteName}>
      {isOwner && (
        <IconButton
          icon="trash-can-outline"
          label={t('clips.player.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
    </Header>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <PlayerPanel key={clipId} clipId={clipId} isPaused={!isFocused || isDeleting} />
      {clips.length > 1 && (
        <View style={styles.playlist}>
          <VirtualList
            data={clips}
            extraData={clipId}
            keyExtractor={({id}) => id}
            renderItem={({item, index}) => (
              <ClipRow
                clip={item}
                isPlaying={item.id === clipId}
                onPress={() => navigation.setParams({clipId: item.id})}
                style={getListItemStyle(index === 0, index === clips.length - 1)}
              />
            )}
            contentContainerStyle={styles.list}
            ListHeaderComponent={<SectionLabel>{t('clips.player.moreClips')}</SectionLabel>}
            ListHeaderComponentStyle={styles.listHeader}
          />
        </View>
      )}
      {isDeleting && (
        <DeleteClipSheet
          clipId={clipId}
          onDeleted={() => navigation.isFocused() && navigation.goBack()}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

/** Unmounts the player when the athlete leaves the roster, since it may have buffered the whole video. */
export function ClipPlayerScreen(props: ScreenProps<'ClipPlayer'>): ReactElement {
  const {data: athletes} = useListAthletesQuery();
  const athlete = athletes?.find(({id}) => id === props.route.params.athleteId);
  return athlete ? (
    <ClipPlayer {...props} isOwner={athlete.isOwner} />
  ) : (
    <Screen header={<Header />}>
      <EmptyState
        illustration="bow"
        title={t('history.unavailableTitle')}
        message={describeError('clip_not_found')}
      />
    </Screen>
  );
}
