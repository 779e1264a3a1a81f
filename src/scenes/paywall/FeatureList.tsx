import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {t, type TranslationKey} from 'i18n';
import {styles} from './styles';

const FEATURES: {icon: IconName; textKey: TranslationKey}[] = [
  {icon: 'chart-line', textKey: 'paywall.features.history'},
  {icon: 'account-group', textKey: 'paywall.features.athletes'},
  {icon: 'sword-cross', textKey: 'paywall.features.opponents'},
  {icon: 'note-text', textKey: 'paywall.features.notes'},
  {icon: 'video', textKey: 'paywall.features.clips'},
];

export function FeatureList(): ReactElement {
  return (
    <View style={styles.features}>
      {FEATURES.map(({icon, textKey}) => (
        <Row key={textKey}>
          <Icon name={icon} color="gold" />
          <Text style={styles.featureText}>{t(textKey)}</Text>
        </Row>
      ))}
    </View>
  );
}
