import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Illustration} from 'assets/illustrations';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {formatEventType} from 'i18n/format';
import {styles} from './styles';
import type {Sample} from './usePracticeViewModel';

const ILLUSTRATIONS = {forms_traditional: 'kick', point_sparring: 'guard'} as const;

export function SampleCard({sample}: {sample: Sample}): ReactElement {
  const {eventType, progressText, actionText} = sample;
  const title = formatEventType(eventType);
  return (
    <Card
      label={[title, progressText, actionText].filter(Boolean).join(', ')}
      isHighlighted={progressText !== undefined}
      onPress={sample.open}>
      <Row>
        <Illustration name={ILLUSTRATIONS[eventType]} size={88} />
        <View style={styles.cardTexts}>
          <Text variant="title" maxScale={1.15}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {progressText ?? t(`practice.samples.${eventType}`)}
          </Text>
          <Row gap="xs">
            <Text variant="bodyStrong" color="accentText">
              {actionText}
            </Text>
            <Icon name="arrow-right" color="accentText" size={18} />
          </Row>
        </View>
      </Row>
    </Card>
  );
}
