import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getOpenConflicts} from '@domain';
import {Card} from 'components/Card';
import {ConnectionPill} from 'components/ConnectionPill';
import {Icon} from 'components/Icon';
import {SectionLabel} from 'components/Section';
import {Text} from 'components/Text';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline} from 'data/redux/selectors';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import {formatBoutRound, formatBoutScore, formatPair} from './bracketText';
import {CompetitorName} from './CompetitorName';
import {styles} from './styles';
import type {BracketProps} from './useBracketViewModel';

/** The running bout with its points, else what comes next, else the winner. */
export function NowCard({view, model}: BracketProps): ReactElement | null {
  const {bracket, runningBout, nextPairing, isFinalNext} = model;
  const isOffline = useAppSelector(selectIsOffline);
  const [winnerId] = bracket.unbeatenIds;

  if (runningBout) {
    const heading = joinDetails(formatBoutRound(view, runningBout), t('bracket.now'));
    const pair = formatPair(view, runningBout);
    const score = formatBoutScore(runningBout.redPoints, runningBout.bluePoints);
    return (
      <Card
        isHighlighted
        label={joinDetails(heading, pair, score)}
        aria-live="polite"
        onPress={model.openRunningBout}
        style={styles.nowCard}>
        <View style={styles.fill}>
          <SectionLabel color="accentText">{heading}</SectionLabel>
          <Text variant="title" maxScale={1}>
            {pair}
          </Text>
        </View>
        <Text variant="score">{score}</Text>
      </Card>
    );
  }
  if (nextPairing) {
    return (
      <Card style={styles.nowCard}>
        <View style={styles.fill}>
          <SectionLabel>
            {joinDetails(formatBoutRound(view, nextPairing), t('bracket.upNext'))}
          </SectionLabel>
          <Text variant="title" maxScale={1.15}>
            {isFinalNext
              ? formatPair(view, nextPairing)
              : t('bracket.stillIn', {count: bracket.unbeatenIds.length})}
          </Text>
        </View>
        {!isOffline && (
          <View>
            <ConnectionPill ringId={view.ring.id} />
          </View>
        )}
      </Card>
    );
  }
  if (winnerId === undefined || bracket.bouts.length === 0) {
    return null;
  }
  return (
    <Card isHighlighted style={styles.nowCard}>
      <View style={styles.fill}>
        <SectionLabel color="gold">
          {t(getOpenConflicts(view).length > 0 ? 'bracket.provisionalWinner' : 'bracket.winner')}
        </SectionLabel>
        <CompetitorName view={view} competitorId={winnerId} variant="title" maxScale={1} />
      </View>
      <View>
        <Icon name="trophy" color="gold" size={36} />
      </View>
    </Card>
  );
}
