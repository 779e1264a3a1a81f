import type {ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {TabHeader} from 'components/Header';
import {ListGroup, ListRow} from 'components/List';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScreen(): ReactElement {
  const {user, ...viewModel} = useSettingsViewModel();
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <Section title={t('settings.account')}>
        <ListGroup>
          {user && (
            <ListRow
              leading={<Avatar name={user.displayName} />}
              title={user.displayName}
              subtitle={user.email}
            />
          )}
          <ListRow
            icon="logout"
            title={t('settings.signOut')}
            trailing={null}
            onPress={viewModel.requestSignOut}
          />
        </ListGroup>
      </Section>
      <Text variant="caption" color="textSecondary" align="center">
        {t('common.disclaimer')}
      </Text>
      {viewModel.isConfirmingSignOut && (
        <ConfirmSheet
          title={t('settings.unsentTitle', {count: viewModel.unsentCount})}
          message={t('settings.unsentMessage')}
          confirmLabel={t('settings.signOutAnyway')}
          onConfirm={viewModel.confirmSignOut}
          onClose={viewModel.cancelSignOut}
        />
      )}
    </Screen>
  );
}
