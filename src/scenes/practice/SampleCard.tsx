import type {ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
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
const ILLUSTRATION_HEIGHT_RATIO = 0.16;

export function SampleCard({sample}: {sample: Sample}): ReactElement {
  const {eventType, progressText, actionText} = sample;
  const {height} = useWindowDimensions();
  const title = formatEventType(eventType);
  return (
    <Card
      label={[title, progressText, actionText].filter(Boolean).join(', ')}
      isHighlighted={progressText !== undefined}
      onPress={sample.openRing}
      style={styles.card}>
      <Illustration name={ILLUSTRATIONS[eventType]} size={height * ILLUSTRATION_HEIGHT_RATIO} />
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {progressText ?? t(`practice.samples.${eventType}`)}
      </Text>
      <Row gap="xs" style={styles.action}>
        <Text variant="bodyStrong" color="accentText">
          {actionText}
        </Text>
        <Icon name="arrow-right" color="accentText" size={18} />
      </Row>
    </Card>
  );
}
