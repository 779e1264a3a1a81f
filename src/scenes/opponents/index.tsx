import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {getListItemStyle} from 'components/List';
import {OfflineNotice} from 'components/OfflineNotice';
import {Screen} from 'components/Screen';
import {Skeleton} from 'components/Skeleton';
import {VirtualList} from 'components/VirtualList';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlanStatus} from 'data/redux/selectors';
import {t} from 'i18n';
import type {ScreenProps} from 'navigation/types';
import {OpponentLapseBanner} from './OpponentLapseBanner';
import {OpponentRow} from './OpponentRow';
import {OpponentSearchField} from './OpponentSearchField';
import {styles} from './styles';
import {useOpponentSearch} from './useOpponentSearch';

export function OpponentsScreen({navigation}: ScreenProps<'Opponents'>): ReactElement {
  const isFree = useAppSelector(selectPlanStatus) === 'free';
  const [query, setQuery] = useState('');
  const {matches, totalCount, errorCode, reloadOpponents} = useOpponentSearch(query);
  const header = <Header title={t('opponents.title')} />;

  if (isFree) {
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('opponents.seePremium')}
            onPress={() => navigation.navigate('Paywall', {reason: 'opponents'})}
          />
        }>
        <EmptyState
          illustration="guard"
          title={t('opponents.lockedTitle')}
          message={t('opponents.lockedMessage')}
        />
      </Screen>
    );
  }
  if (!matches) {
    return (
      <Screen header={header}>
        {errorCode ? (
          <ErrorState code={errorCode} onRetry={reloadOpponents} />
        ) : (
          <Skeleton rowCount={6} />
        )}
      </Screen>
    );
  }
  if (totalCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="guard"
          title={t('opponents.emptyTitle')}
          message={t('opponents.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} isScrollable={false}>
      <View style={styles.search}>
        <OpponentSearchField query={query} onChange={setQuery} />
      </View>
      <VirtualList
        data={matches}
        keyExtractor={({id}) => id}
        renderItem={({item, index}) => (
          <OpponentRow
            opponent={item}
            onPress={() => navigation.navigate('Opponent', {opponentId: item.id})}
            style={getListItemStyle(index === 0, index === matches.length - 1)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.notices}>
            <OfflineNotice />
            <OpponentLapseBanner />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="bow"
            title={t('opponents.noMatchTitle')}
            message={t('opponents.noMatchMessage')}
          />
        }
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}
