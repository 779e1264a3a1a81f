import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AthleteBout, AthleteResult} from '@domain';
import {Icon} from 'components/Icon';
import {ListGroup, ListRow} from 'components/List';
import {PlaceBadge} from 'components/PlaceBadge';
import {Row} from 'components/Row';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {t} from 'i18n';
import {
  formatCalendarDate,
  formatEventType,
  formatOrdinal,
  formatScore,
  formatScores,
  joinDetails,
} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {styles} from './styles';

function formatBoutRound({isFinal, isThirdPlace, roundNo}: AthleteBout): string {
  if (isThirdPlace) {
    return t('history.bouts.thirdPlace');
  }
  return isFinal ? t('history.bouts.final') : t('history.bouts.round', {roundNo});
}

function BoutLine({bout}: {bout: AthleteBout}): ReactElement {
  const {isWin, decision, opponentName, points, opponentPoints} = bout;
  const isDecisionNamed = decision === 'disqualification' || decision === 'withdrawal';
  return (
    <Row gap="sm" accessible>
      <Icon
        name={isWin ? 'check' : 'close'}
        color={isWin ? 'success' : 'textSecondary'}
        size={18}
      />
      <Text variant="caption" color="textSecondary" style={styles.fill}>
        {joinDetails(
          formatBoutRound(bout),
          t(isWin ? 'history.bouts.won' : 'history.bouts.lost', {name: opponentName}),
          isDecisionNamed && t(`history.bouts.decisions.${decision}`),
        )}
      </Text>
      {decision === 'points' && (
        <Text variant="captionStrong">{`${points}–${opponentPoints}`}</Text>
      )}
    </Row>
  );
}

function ResultRow({result}: {result: AthleteResult}): ReactElement {
  const navigation = useAppNavigation();
  const {ringId, eventType, place, fieldSize, total, score, bouts} = result;
  const placement = t('history.placeOfField', {ordinal: formatOrdinal(place), fieldSize});
  const subtitle = score ? `${placement}\n${formatScores(score.judgeScores)}` : placement;
  return (
    <View>
      <ListRow
        title={formatEventType(eventType)}
        subtitle={subtitle}
        leading={<PlaceBadge place={place} />}
        trailing={score ? <Text variant="total">{formatScore(total)}</Text> : undefined}
        onPress={() => navigation.navigate('Podium', {ringId})}
      />
      {bouts.length > 0 && (
        <View style={styles.bouts}>
          {bouts.map(bout => (
            <BoutLine key={formatBoutRound(bout)} bout={bout} />
          ))}
        </View>
      )}
    </View>
  );
}

/** `results` are those of one tournament. */
export function TournamentResults({results}: {results: AthleteResult[]}): ReactElement | null {
  const tournament = results[0]?.tournament;
  return tournament ? (
    <Section
      title={joinDetails(tournament.name, formatCalendarDate(tournament.date))}
      style={styles.tournament}>
      <ListGroup>
        {results.map(result => (
          <ResultRow key={result.ringId} result={result} />
        ))}
      </ListGroup>
    </Section>
  ) : null;
}
