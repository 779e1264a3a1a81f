import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Banner} from 'components/Banner';
import {ChipGroup} from 'components/Chip';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {FittedText} from 'components/FittedText';
import {Header} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {LapseBanner} from 'components/LapseBanner';
import {OfflineNotice} from 'components/OfflineNotice';
import {Pill} from 'components/Pill';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {SegmentedControl} from 'components/SegmentedControl';
import {Skeleton} from 'components/Skeleton';
import {Text} from 'components/Text';
import {VirtualList} from 'components/VirtualList';
import {useListAthletesQuery, type RosterAthlete} from 'data/api/athletes';
import {getErrorCode} from 'data/api/client';
import {t} from 'i18n';
import {formatAthleteSubtitle, formatSeason} from 'i18n/formatAthletes';
import type {ScreenProps} from 'navigation/types';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {ClipList} from 'scenes/clip-list';
import {AddClipButton} from 'scenes/clip-list/AddClipButton';
import {AllBadges, SeasonBadges} from './Badges';
import {InviteButton} from './InviteButton';
import {LockedPreview} from './LockedPreview';
import {MedalTotals} from './MedalTotals';
import {People} from './People';
import {ProgressCard} from './ProgressCard';
import {styles} from './styles';
import {TournamentResults} from './TournamentResults';
import {useAthleteViewModel, type AthleteViewModel} from './useAthleteViewModel';

interface ContentProps {
  athlete: RosterAthlete;
  viewModel: AthleteViewModel;
}

function Profile({athlete, viewModel}: ContentProps): ReactElement {
  const {segment, seasons} = viewModel;
  return (
    <View style={styles.stack}>
      <Row>
        <Avatar name={athlete.name} size={64} />
        <View style={styles.fill}>
          <FittedText role="heading" text={athlete.name} variant="total" maxScale={1} />
          <Text color="textSecondary" maxScale={1.15}>
            {formatAthleteSubtitle(athlete)}
          </Text>
        </View>
      </Row>
      <OfflineNotice />
      {athlete.isOwner && !athlete.isEditable && <LapseBanner reason="athletes" />}
      <SegmentedControl
        label={t('history.sections')}
        options={viewModel.segments}
        value={segment}
        onChange={viewModel.selectSegment}
      />
      {(segment === 'season' || segment === 'results') && seasons.length > 1 && (
        <ChipGroup
          label={t('history.season')}
          options={seasons.map(value => ({
            value,
            text: t('history.seasonName', {years: formatSeason(value)}),
          }))}
          value={viewModel.season}
          onChange={viewModel.selectSeason}
        />
      )}
    </View>
  );
}

/** Everything below the profile, except the list of results. */
function SegmentContent({athlete, viewModel}: ContentProps): ReactElement {
  const {segment, history, errorCode} = viewModel;
  if (segment === 'people') {
    return <People athlete={athlete} />;
  }
  if (!history) {
    return errorCode ? (
      <ErrorState code={errorCode} onRetry={viewModel.reloadHistory} />
    ) : (
      <Skeleton />
    );
  }
  const {lockedPreview, results} = history;
  const isEmpty = results.length === 0;
  const emptyTitle = t(lockedPreview ? 'history.emptyTodayTitle' : 'history.emptyTitle');
  const emptyMessage = t(athlete.isOwner ? 'history.emptyMessage' : 'history.emptyLinkedMessage');
  return (
    <>
      {segment === 'season' && (
        <>
          <MedalTotals history={history} />
          {isEmpty && <Banner icon="podium" title={emptyTitle} message={emptyMessage} />}
          {!lockedPreview && <ProgressCard key={history.season} results={results} />}
          {viewModel.isCurrentSeason ? (
            <AllBadges history={history} />
          ) : (
            <SeasonBadges history={history} />
          )}
        </>
      )}
      {segment === 'results' && isEmpty && (
        <EmptyState illustration="podium" title={emptyTitle} message={emptyMessage} />
      )}
      {lockedPreview && <LockedPreview counts={lockedPreview} isOwner={athlete.isOwner} />}
    </>
  );
}

function AthleteHistory({athlete}: {athlete: RosterAthlete}): ReactElement {
  const navigation = useAppNavigation();
  const viewModel = useAthleteViewModel(athlete.id);
  const header = (
    <Header>
      {athlete.isOwner ? (
        <IconButton
          icon="pencil"
          label={t('history.edit', {name: athlete.name})}
          onPress={() => navigation.navigate('AthleteForm', {athleteId: athlete.id})}
        />
      ) : (
        <View style={styles.headerPill}>
          <Pill icon="link-variant" text={t('history.linkedReadOnly')} />
        </View>
      )}
    </Header>
  );
  const profile = <Profile athlete={athlete} viewModel={viewModel} />;
  if (viewModel.segment === 'clips') {
    return (
      <Screen
        header={header}
        footer={athlete.isOwner && <AddClipButton athlete={athlete} />}
        isScrollable={false}>
        <ClipList athlete={athlete} header={profile} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        viewModel.segment === 'people' && athlete.isEditable && <InviteButton athlete={athlete} />
      }
      isScrollable={false}>
      <VirtualList
        data={viewModel.segment === 'results' ? viewModel.resultGroups : []}
        keyExtractor={([result]) => result?.tournament.id ?? ''}
        renderItem={({item}) => <TournamentResults results={item} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={profile}
        ListFooterComponent={
          <View style={styles.segmentContent}>
            <SegmentContent athlete={athlete} viewModel={viewModel} />
          </View>
        }
      />
    </Screen>
  );
}

export function AthleteScreen({route}: ScreenProps<'Athlete'>): ReactElement {
  const {data: athletes, error, isFetching, refetch} = useListAthletesQuery();
  const athlete = athletes?.find(({id}) => id === route.params.athleteId);
  if (athlete) {
    return <AthleteHistory key={athlete.id} athlete={athlete} />;
  }
  let content = <Skeleton />;
  if (error) {
    content = <ErrorState code={getErrorCode(error)} onRetry={() => void refetch()} />;
  } else if (athletes && !isFetching) {
    content = (
      <EmptyState
        illustration="bow"
        title={t('history.unavailableTitle')}
        message={t('history.unavailableMessage')}
      />
    );
  }
  return <Screen header={<Header />}>{content}</Screen>;
}
