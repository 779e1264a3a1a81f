import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AthleteRow} from 'components/AthleteRow';
import {Banner} from 'components/Banner';
import {Button} from 'components/Button';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {TabHeader} from 'components/Header';
import {Icon} from 'components/Icon';
import {LapseBanner} from 'components/LapseBanner';
import {getListItemStyle, ListGroup, ListRow} from 'components/List';
import {OfflineNotice} from 'components/OfflineNotice';
import {Screen} from 'components/Screen';
import {SectionLabel} from 'components/Section';
import {Skeleton} from 'components/Skeleton';
import {VirtualList} from 'components/VirtualList';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {styles} from './styles';
import {useRosterViewModel, type RosterItem, type RosterViewModel} from './useRosterViewModel';

function Notices({viewModel}: {viewModel: RosterViewModel}): ReactElement {
  const {items, incomingLinkCount, openLinks} = viewModel;
  return (
    <View style={styles.notices}>
      {items && <OfflineNotice />}
      {incomingLinkCount > 0 && (
        <Banner
          tone="gold"
          icon="account-clock"
          title={t('athletes.roster.requests', {count: incomingLinkCount})}
          action={{label: t('athletes.roster.review'), onPress: openLinks}}
        />
      )}
      {items?.some(({isReadOnly}) => isReadOnly) && <LapseBanner reason="athletes" />}
    </View>
  );
}

function RosterRow({item, onPress}: {item: RosterItem; onPress: () => void}): ReactElement {
  const {athlete, isFirstInSection, isLastInSection, isReadOnly} = item;
  return (
    <>
      {isFirstInSection && (
        <View style={styles.sectionLabel}>
          <SectionLabel>{t(athlete.isOwner ? 'athletes.yours' : 'athletes.linked')}</SectionLabel>
        </View>
      )}
      <View style={getListItemStyle(isFirstInSection, isLastInSection)}>
        <AthleteRow
          athlete={athlete}
          label={isReadOnly ? `${athlete.name}, ${t('athletes.readOnly')}` : undefined}
          trailing={isReadOnly ? <Icon name="lock-outline" color="warning" /> : undefined}
          onPress={onPress}
          style={styles.row}
        />
      </View>
    </>
  );
}

function Placeholder({viewModel}: {viewModel: RosterViewModel}): ReactElement {
  if (viewModel.items) {
    return (
      <EmptyState
        illustration="guard"
        title={t('athletes.roster.emptyTitle')}
        message={t('athletes.roster.emptyMessage')}>
        <Button label={t('athletes.roster.follow')} variant="text" onPress={viewModel.openLinks} />
      </EmptyState>
    );
  }
  return viewModel.errorCode ? (
    <ErrorState code={viewModel.errorCode} onRetry={viewModel.reloadRoster} />
  ) : (
    <Skeleton />
  );
}

export function RosterScreen(): ReactElement {
  const navigation = useAppNavigation();
  const viewModel = useRosterViewModel();
  const {items} = viewModel;
  const header = <TabHeader title={t('common.tabs.roster')} />;
  const footer = items && (
    <Button label={t('athletes.add')} icon="account-plus" onPress={viewModel.addAthlete} />
  );
  if (!items?.length) {
    return (
      <Screen header={header} footer={footer} hasFooterBorder={false}>
        <Notices viewModel={viewModel} />
        <Placeholder viewModel={viewModel} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <VirtualList
        data={items}
        keyExtractor={({athlete}) => athlete.id}
        renderItem={({item}) => (
          <RosterRow item={item} onPress={() => viewModel.openAthlete(item.athlete.id)} />
        )}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<Notices viewModel={viewModel} />}
        ListFooterComponent={
          <View style={styles.links}>
            <ListGroup>
              <ListRow
                icon="link-variant"
                title={t('links.title')}
                subtitle={t('links.summary')}
                onPress={viewModel.openLinks}
                style={styles.row}
              />
              <ListRow
                icon="sword-cross"
                title={t('opponents.title')}
                subtitle={t('opponents.summary')}
                onPress={() => navigation.navigate('Opponents')}
                style={styles.row}
              />
            </ListGroup>
          </View>
        }
      />
    </Screen>
  );
}
