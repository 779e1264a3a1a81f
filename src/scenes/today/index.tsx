import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState, ErrorState} from 'components/EmptyState';
import {TabHeader} from 'components/Header';
import {IconButton} from 'components/IconButton';
import {ListGroup, ListRow} from 'components/List';
import {Screen} from 'components/Screen';
import {Sheet} from 'components/Sheet';
import {Skeleton} from 'components/Skeleton';
import {t} from 'i18n';
import {formatCalendarDate} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {DayList} from './DayList';
import {useTodayViewModel} from './useTodayViewModel';

export function TodayScreen(): ReactElement {
  const navigation = useAppNavigation();
  const viewModel = useTodayViewModel();
  const {date, isToday, items, errorCode, earlierTournaments, selectDate} = viewModel;

  function renderContent(): ReactElement {
    if (items.length > 0) {
      return <DayList key={date} items={items} />;
    }
    if (viewModel.isLoading) {
      return <Skeleton />;
    }
    if (errorCode !== undefined) {
      return <ErrorState code={errorCode} onRetry={viewModel.refreshRings} />;
    }
    return (
      <EmptyState
        illustration="podium"
        title={t('today.emptyTitle')}
        message={t('today.emptyMessage')}>
        <Button
          label={t('today.joinRing')}
          icon="qrcode-scan"
          onPress={() => navigation.navigate('JoinRing')}
        />
      </EmptyState>
    );
  }

  const header = (
    <TabHeader
      title={t(isToday ? 'today.title' : 'today.earlierDay')}
      subtitle={formatCalendarDate(date, isToday ? 'EEEE, MMMM d' : 'EEE, MMM d, yyyy')}>
      {earlierTournaments.length > 0 && (
        <IconButton
          isFilled
          icon="history"
          label={t('today.earlierDays')}
          onPress={viewModel.openEarlierDays}
        />
      )}
    </TabHeader>
  );
  return (
    <Screen
      header={header}
      isScrollable={items.length === 0}
      footer={
        !isToday && (
          <Button label={t('today.backToToday')} variant="secondary" onPress={() => selectDate()} />
        )
      }>
      {renderContent()}
      {viewModel.isDaySheetOpen && (
        <Sheet title={t('today.earlierDays')} onClose={viewModel.closeDaySheet}>
          <ListGroup>
            {earlierTournaments.map(tournament => (
              <ListRow
                key={tournament.id}
                title={tournament.name}
                subtitle={formatCalendarDate(tournament.date, 'MMMM d, yyyy')}
                onPress={() => selectDate(tournament.date)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </Screen>
  );
}
