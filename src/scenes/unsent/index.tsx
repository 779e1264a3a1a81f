import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {VirtualList} from 'components/VirtualList';
import {t} from 'i18n';
import {styles} from './styles';
import {UnsentCard} from './UnsentCard';
import {useUnsentViewModel} from './useUnsentViewModel';

export function UnsentScreen(): ReactElement {
  const viewModel = useUnsentViewModel();
  const {items, discardPrompt} = viewModel;
  return (
    <Screen
      header={<Header title={t('unsent.title')} />}
      isScrollable={items.length === 0}
      footer={
        viewModel.canSendNow && (
          <Button
            label={t('unsent.retryNow')}
            icon="refresh"
            onPress={viewModel.sendPendingCommands}
          />
        )
      }>
      {items.length === 0 ? (
        <EmptyState
          illustration="bow"
          title={t('unsent.emptyTitle')}
          message={t('unsent.emptyMessage')}
        />
      ) : (
        <VirtualList
          data={items}
          keyExtractor={({id}) => id}
          renderItem={({item}) => (
            <UnsentCard
              item={item}
              onRetry={() => viewModel.retryCommand(item.id)}
              onDiscard={() => viewModel.requestDiscard(item.id)}
            />
          )}
          contentContainerStyle={styles.list}
        />
      )}
      {discardPrompt && (
        <ConfirmSheet
          confirmLabel={t('unsent.discardForGood')}
          cancelLabel={t('unsent.keep')}
          {...discardPrompt}
        />
      )}
    </Screen>
  );
}
