import type {ReactElement} from 'react';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {styles} from './styles';

const ACTIONS = [
  {screen: 'CreateRing', icon: 'plus', labelKey: 'home.createRing'},
  {screen: 'JoinRing', icon: 'qrcode-scan', labelKey: 'home.joinRing'},
  {screen: 'Practice', icon: 'school-outline', labelKey: 'home.practice'},
] as const;

export function HomeActions(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" align="stretch">
      {ACTIONS.map(({screen, icon, labelKey}) => (
        <Touchable
          key={screen}
          label={t(labelKey)}
          onPress={() => navigation.navigate(screen)}
          style={[styles.action, screen === 'CreateRing' && styles.primaryAction]}>
          <Icon name={icon} size={28} />
          <Text variant="bodyStrong" align="center" maxScale={1.15}>
            {t(labelKey)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
