import type {ReactElement} from 'react';
import {Banner} from 'components/Banner';
import type {IconName} from 'components/Icon';
import {ListGroup} from 'components/List';
import {Section} from 'components/Section';
import {SwitchRow} from 'components/SwitchRow';
import {Text} from 'components/Text';
import {useToast} from 'components/Toast';
import {useUpdateUserMutation} from 'data/api/account';
import {getErrorCode} from 'data/api/client';
import type {User} from 'data/api/types';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {enableNotifications} from 'data/redux/notifications';
import {describeError, t} from 'i18n';

interface NotificationSwitchProps {
  user: User;
  field: 'notifyRingClose' | 'notifyPlacement' | 'notifyLinks';
  icon: IconName;
}

/** Shows the new value while it is being saved, and the stored one again if saving fails. */
function NotificationSwitch({user, field, icon}: NotificationSwitchProps): ReactElement {
  const showToast = useToast();
  const [updateUser, {isLoading, originalArgs}] = useUpdateUserMutation();

  async function saveValue(value: boolean): Promise<void> {
    const {error} = await updateUser({[field]: value});
    if (error) {
      showToast({message: describeError(getErrorCode(error))});
    }
  }

  const pendingValue = isLoading ? originalArgs?.[field] : undefined;
  return (
    <SwitchRow
      icon={icon}
      title={t(`settings.toggles.${field}`)}
      value={pendingValue ?? user[field]}
      onChange={value => void saveValue(value)}
    />
  );
}

export function NotificationSection({user}: {user: User}): ReactElement {
  const dispatch = useAppDispatch();
  const {hasPermission, hasRequestedPermission} = useAppSelector(state => state.notifications);
  return (
    <Section title={t('settings.notifications')}>
      {hasPermission === false && (
        <Banner
          icon="bell-off"
          tone="warning"
          title={t('settings.permissionTitle')}
          message={t('settings.permissionMessage')}
          action={{
            label: t(
              hasRequestedPermission
                ? 'settings.openSystemSettings'
                : 'settings.allowNotifications',
            ),
            onPress: () => void dispatch(enableNotifications()),
          }}
        />
      )}
      <ListGroup>
        <NotificationSwitch user={user} field="notifyRingClose" icon="flag-checkered" />
        <NotificationSwitch user={user} field="notifyPlacement" icon="medal" />
        <NotificationSwitch user={user} field="notifyLinks" icon="link-variant" />
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('settings.notificationsHint')}
      </Text>
    </Section>
  );
}
