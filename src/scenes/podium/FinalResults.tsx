import {useCallback, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {Header} from 'components/Header';
import {ListGroup, ListRow} from 'components/List';
import {Pill} from 'components/Pill';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {VirtualList} from 'components/VirtualList';
import {
  useIsTournamentMember,
  useMarkedCompetitorIds,
  useServerRingMarks,
} from 'data/hooks/useMarks';
import type {RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatRingSubtitle} from 'i18n/format';
import {AttachClipBanners} from 'scenes/clip-recorder/AttachClipBanners';
import {BadgeBanners, CompetitorPickerSheet} from 'scenes/marks';
import {NextEventOffer, NextEventSheet} from 'scenes/next-event';
import {MissingNamesSheet} from './MissingNamesSheet';
import {PlacementListItem} from './PlacementListItem';
import {getListedRows} from './placements';
import {PodiumStand} from './PodiumStand';
import {styles} from './styles';
import {SummaryCapture} from './SummaryCapture';
import {SummaryImage} from './SummaryImage';
import {TiebreakSection} from './TiebreakSection';
import {usePodiumViewModel} from './usePodiumViewModel';

export function FinalResults({view}: {view: RingView}): ReactElement {
  const {ring} = view;
  const viewModel = usePodiumViewModel(view);
  const {rows, unnamedRows, refusedCount} = viewModel;
  const canMark = useIsTournamentMember(view);
  const serverMarks = useServerRingMarks(ring.id);
  const markedIds = useMarkedCompetitorIds(ring.id);
  const markedRows = rows.map(row => ({
    ...row,
    isOwnAthlete: markedIds.includes(row.competitorId),
  }));
  const listedRows = getListedRows(markedRows);
  const [isSharing, setIsSharing] = useState(false);
  const [sheet, setSheet] = useState<'nextEvent' | 'mark' | 'missingNames' | null>(null);
  const closeSheet = useCallback(() => setSheet(null), []);

  const header = (
    <Header title={t('podium.title')} subtitle={formatRingSubtitle(ring)}>
      <View style={styles.headerPill}>
        <Pill text={t(ring.isPractice ? 'rings.practice' : 'podium.unofficial')} />
      </View>
    </Header>
  );

  const listHeader = (
    <View style={styles.listHeader}>
      <PodiumStand rows={markedRows} />
      {serverMarks && <BadgeBanners marks={serverMarks} />}
      {!ring.isPractice && <AttachClipBanners ringId={ring.id} />}
      {viewModel.isClosePending && (
        <Banner
          icon="cloud-off-outline"
          title={t('podium.pending.title')}
          message={t('podium.pending.message')}
        />
      )}
      {refusedCount > 0 && (
        <Banner
          tone="warning"
          icon="alert-outline"
          title={t('ringLive.refusedTitle', {count: refusedCount})}
          action={{label: t('ringLive.review'), onPress: viewModel.reviewRefusedCommands}}
        />
      )}
      <NextEventOffer view={view} />
    </View>
  );

  const listFooter = (
    <View style={[styles.listFooter, listedRows.length > 0 && styles.listFooterAfterRows]}>
      <TiebreakSection state={view} />
      <ListGroup>
        <ListRow
          icon={ring.format === 'bracket' ? 'tournament' : 'format-list-numbered'}
          title={t(ring.format === 'bracket' ? 'podium.seeBouts' : 'podium.seeScores')}
          onPress={viewModel.openRing}
        />
        {canMark && (
          <ListRow
            icon="star-outline"
            title={t('athletes.marks.open')}
            onPress={() => setSheet('mark')}
          />
        )}
        {unnamedRows.length > 0 && (
          <ListRow
            icon="account-edit-outline"
            title={t('podium.names.fillIn', {count: unnamedRows.length})}
            onPress={() => setSheet('missingNames')}
          />
        )}
      </ListGroup>
    </View>
  );

  const footer = (
    <Row align="stretch">
      {viewModel.isScorer && (
        <Button
          label={t('nextEvent.title')}
          variant="secondary"
          isFlexible
          onPress={() => setSheet('nextEvent')}
        />
      )}
      <Button
        label={t('podium.share')}
        icon="share-variant"
        isFlexible
        isLoading={isSharing}
        onPress={() => setIsSharing(true)}
      />
    </Row>
  );

  return (
    <View style={styles.root}>
      {isSharing && (
        <SummaryCapture onFinish={() => setIsSharing(false)}>
          <SummaryImage ring={ring} rows={rows} />
        </SummaryCapture>
      )}
      <Screen header={header} footer={footer} isScrollable={false}>
        <VirtualList
          data={listedRows}
          keyExtractor={row => row.competitorId}
          renderItem={({item, index}) => (
            <PlacementListItem
              row={item}
              isFirst={index === 0}
              isLast={index === listedRows.length - 1}
            />
          )}
          ListHeaderComponent={listHeader}
          ListFooterComponent={listFooter}
          contentContainerStyle={styles.list}
        />
      </Screen>
      {sheet === 'mark' && <CompetitorPickerSheet view={view} onClose={closeSheet} />}
      {sheet === 'nextEvent' && <NextEventSheet view={view} onClose={closeSheet} />}
      {sheet === 'missingNames' && unnamedRows.length > 0 && (
        <MissingNamesSheet ringId={ring.id} rows={unnamedRows} onClose={closeSheet} />
      )}
    </View>
  );
}
