import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import type {Schemas} from 'data/api/types';
import {t} from 'i18n';
import {styles} from './styles';

/** One athlete's record against the opponent, from the athlete's side. */
export function RecordCard({
  record: {athleteName, headToHead},
}: {
  record: Schemas['AthleteRecord'];
}): ReactElement {
  const {aheadCount, behindCount, levelCount, boutWinCount, boutLossCount} = headToHead;
  const figures = [
    {label: t('opponents.record.ahead'), value: aheadCount, isShown: true},
    {label: t('opponents.record.behind'), value: behindCount, isShown: true},
    {label: t('opponents.record.level'), value: levelCount, isShown: levelCount > 0},
    {
      label: t('opponents.record.bouts'),
      value: `${boutWinCount}–${boutLossCount}`,
      isShown: boutWinCount + boutLossCount > 0,
    },
  ];
  return (
    <Card>
      <Text variant="bodyStrong">{athleteName}</Text>
      <Row style={styles.figures}>
        {figures
          .filter(({isShown}) => isShown)
          .map(({label, value}) => (
            <View key={label} accessible style={styles.figure}>
              <Text variant="heading">{value}</Text>
              <Text variant="caption" color="textSecondary">
                {label}
              </Text>
            </View>
          ))}
      </Row>
    </Card>
  );
}
