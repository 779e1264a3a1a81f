import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {TabHeader} from 'components/Header';
import {ListGroup, ListRow} from 'components/List';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {version} from '../../../package.json';
import {AboutSection} from './AboutSection';
import {DeleteAccountSheet} from './DeleteAccountSheet';
import {NameSheet} from './NameSheet';
import {NotificationSection} from './NotificationSection';
import {PlanRow} from './PlanRow';
import {ProfileRow} from './ProfileRow';
import {useSettingsViewModel} from './useSettingsViewModel';

export function SettingsScreen(): ReactElement | null {
  const {user, activeSheet, signOutWarning, closeSheet, ...viewModel} = useSettingsViewModel();
  if (!user) {
    return null;
  }
  return (
    <Screen header={<TabHeader title={t('common.tabs.settings')} />}>
      <ListGroup>
        <ProfileRow user={user} onPress={() => viewModel.openSheet('name')} />
        <PlanRow />
      </ListGroup>
      <NotificationSection user={user} />
      <Section title={t('settings.display')}>
        <ListGroup>
          <SwitchRow
            icon="format-size"
            title={t('settings.largeText')}
            subtitle={t('settings.largeTextHint')}
            value={viewModel.isLargeText}
            onChange={viewModel.setLargeText}
          />
        </ListGroup>
      </Section>
      <Section title={t('settings.account')}>
        <ListGroup>
          <ListRow
            icon="logout"
            title={t('settings.signOut')}
            trailing={null}
            onPress={viewModel.requestSignOut}
          />
          <ListRow
            icon="trash-can-outline"
            title={t('settings.deleteAccount')}
            titleColor="accentText"
            trailing={null}
            onPress={() => viewModel.openSheet('deletion')}
          />
        </ListGroup>
      </Section>
      <AboutSection />
      <View>
        <Text variant="captionStrong" color="textSecondary" align="center">
          {t('settings.version', {version})}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('common.disclaimer')}
        </Text>
      </View>
      {activeSheet === 'name' && <NameSheet displayName={user.displayName} onClose={closeSheet} />}
      {activeSheet === 'signOut' && (
        <ConfirmSheet
          title={t('settings.signOut')}
          confirmLabel={t('settings.signOut')}
          // The warning ends if the queue empties while the sheet is open.
          {...signOutWarning}
          onConfirm={viewModel.confirmSignOut}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
