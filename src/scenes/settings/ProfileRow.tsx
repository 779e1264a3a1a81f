import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {FittedText} from 'components/FittedText';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {User} from 'data/api/types';
import {t} from 'i18n';
import {styles} from './styles';

export function ProfileRow({user, onPress}: {user: User; onPress: () => void}): ReactElement {
  return (
    <Touchable
      label={[user.displayName, user.email, t('settings.editName')].join(', ')}
      onPress={onPress}
      style={styles.profile}>
      <Avatar name={user.displayName} />
      <View style={styles.profileTexts}>
        <FittedText variant="bodyStrong" text={user.displayName} />
        {/* An address has no space at which to wrap. */}
        <Text
          variant="caption"
          color="textSecondary"
          maxScale={1.1}
          numberOfLines={1}
          ellipsizeMode="middle">
          {user.email}
        </Text>
      </View>
      <Icon name="pencil" color="textSecondary" size={20} />
    </Touchable>
  );
}
