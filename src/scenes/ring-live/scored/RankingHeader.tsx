import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Competitor} from '@domain';
import {Banner} from 'components/Banner';
import {Card} from 'components/Card';
import {ConnectionPill} from 'components/ConnectionPill';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatTiebreakTitle, getShortName} from 'i18n/formatRing';
import {OpponentInsights} from 'scenes/notes/OpponentInsights';
import {PracticeScoreHint} from 'scenes/practice/PracticeHint';
import {FocusCard} from './FocusCard';
import {listDueTiebreaks} from './scoreTargets';
import {styles} from './styles';
import type {OpenSheet} from './useScoredRingViewModel';

export interface RankingHeaderProps {
  view: RingView;
  focusedCompetitor: Competitor | undefined;
  onOpenSheet: (sheet: OpenSheet) => void;
}

/** What scrolls with the ranking, above its first row. */
export function RankingHeader({
  view,
  focusedCompetitor,
  onOpenSheet,
}: RankingHeaderProps): ReactElement {
  return (
    <View style={styles.listHeader}>
      {listDueTiebreaks(view).map(tiebreak => (
        <Banner
          key={tiebreak.place}
          tone="gold"
          icon="scale-balance"
          title={formatTiebreakTitle(tiebreak)}
          message={view.competitors
            .flatMap(({id}) => (tiebreak.competitorIds.includes(id) ? getShortName(view, id) : []))
            .join(', ')}
          action={{
            label: t(canScore(view) ? 'ringLive.tiebreak.start' : 'ringLive.tiebreak.view'),
            onPress: () => onOpenSheet({kind: 'tiebreak', tiebreak}),
          }}
        />
      ))}
      {focusedCompetitor && (
        <>
          <FocusCard
            view={view}
            competitor={focusedCompetitor}
            onPress={() => onOpenSheet({kind: 'competitor', competitorId: focusedCompetitor.id})}
          />
          <OpponentInsights view={view} competitorIds={[focusedCompetitor.id]} />
          <PracticeScoreHint state={view} competitor={focusedCompetitor} />
        </>
      )}
      <Section title={t('ringLive.ranking')} accessory={<ConnectionPill ringId={view.ring.id} />}>
        {view.ranking.length === 0 && (
          <Card style={styles.emptyRanking}>
            <Text variant="bodyStrong">{t('ringLive.noScores')}</Text>
            <Text variant="caption" color="textSecondary">
              {t(canScore(view) ? 'ringLive.noScoresScorer' : 'ringLive.noScoresWatcher')}
            </Text>
          </Card>
        )}
      </Section>
    </View>
  );
}
