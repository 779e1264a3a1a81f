import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import {TabHeader} from 'components/Header';
import {ListGroup} from 'components/List';
import {RingCard} from 'components/RingCard';
import {RingRow} from 'components/RingRow';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Skeleton} from 'components/Skeleton';
import {SyncBanners} from 'components/SyncBanners';
import {describeError, t} from 'i18n';
import {ClipUploadsBanner} from 'scenes/clip-uploads/ClipUploadsBanner';
import {useYourAthletesViewModel} from './athletes/useYourAthletesViewModel';
import {YourAthletes} from './athletes/YourAthletes';
import {HomeActions} from './HomeActions';
import {Introduction} from './Introduction';
import {useHomeViewModel} from './useHomeViewModel';

export function HomeScreen(): ReactElement {
  const viewModel = useHomeViewModel();
  const {scoredRings, followedRings, errorCode, formatRingDate, openRing} = viewModel;
  const athletes = useYourAthletesViewModel();
  const activeAthleteCount = athletes.activeItems.length;
  // With several athletes competing, their positions matter more than the list of rings.
  const areAthletesFirst = activeAthleteCount > 1;
  return (
    <Screen header={<TabHeader title={viewModel.title} subtitle={viewModel.dateText} />}>
      <HomeActions />
      <SyncBanners />
      <ClipUploadsBanner />
      {errorCode !== undefined && (
        <Banner
          icon="alert-circle-outline"
          title={t('home.loadFailed')}
          message={describeError(errorCode)}
          action={{label: t('common.retry'), onPress: viewModel.refreshRings}}
        />
      )}
      {viewModel.status === 'loading' && <Skeleton rowCount={3} />}
      {scoredRings.length > 0 && (
        <Section title={t('home.scoring')}>
          {scoredRings.map(item => (
            <RingCard
              key={item.ring.id}
              item={item}
              dateText={formatRingDate(item.ring)}
              onPress={() => openRing(item.ring)}
            />
          ))}
        </Section>
      )}
      {areAthletesFirst && <YourAthletes viewModel={athletes} />}
      {followedRings.length > 0 && (
        <Section title={t('home.following')}>
          <ListGroup>
            {followedRings.map(item => (
              <RingRow
                key={item.ring.id}
                item={item}
                dateText={formatRingDate(item.ring)}
                onPress={() => openRing(item.ring)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {!areAthletesFirst && <YourAthletes viewModel={athletes} />}
      {viewModel.status === 'empty' && activeAthleteCount === 0 && <Introduction />}
    </Screen>
  );
}
