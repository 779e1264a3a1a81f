import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {Row} from 'components/Row';
import {Text} from 'components/Text';
import type {History} from 'data/api/athletes';
import {t} from 'i18n';
import {styles} from './styles';

const MEDALS = ['gold', 'silver', 'bronze'] as const;

export function MedalTotals({history}: {history: History}): ReactElement {
  const {medals, allTimeMedals, seasons} = history;
  return (
    <>
      <Row gap="sm" align="stretch">
        {MEDALS.map(medal => (
          <Card
            key={medal}
            accessible
            role="img"
            aria-label={t('history.medalCount', {
              medal: t(`history.medals.${medal}`),
              total: medals[medal],
            })}
            style={styles.medal}>
            <Icon name="medal" color={medal} />
            <Text variant="heading">{medals[medal]}</Text>
            <Text variant="caption" color="textSecondary" maxScale={1.3}>
              {t(`history.medals.${medal}`)}
            </Text>
          </Card>
        ))}
      </Row>
      {seasons.length > 1 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('history.allTime', allTimeMedals)}
        </Text>
      )}
    </>
  );
}
