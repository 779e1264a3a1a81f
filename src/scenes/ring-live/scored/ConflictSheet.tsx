import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {sumScores, type Conflict, type ScoreEntry} from '@domain';
import {Button} from 'components/Button';
import {Row} from 'components/Row';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useAuthorNames} from 'data/hooks/useAuthorNames';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {canScore, type RingView} from 'data/redux/slices/rings';
import {t} from 'i18n';
import {formatScore, joinDetails} from 'i18n/format';
import {formatTiebreakName, getCompetitorName, getShortName} from 'i18n/formatRing';
import {ConflictCard} from '../ConflictCard';
import {Keypad} from '../keypad';
import {createKeypadState} from '../keypad/keypadState';
import {styles} from './styles';

interface ConflictSheetProps {
  view: RingView;
  conflict: Conflict;
  onClose: () => void;
}

function findDifferingIndexes([first, ...others]: ScoreEntry[]): number[] {
  return (first?.judgeScores ?? []).flatMap((score, index) =>
    others.some(entry => entry.judgeScores[index] !== score) ? [index] : [],
  );
}

function EntryScores({
  entry,
  differingIndexes,
}: {
  entry: ScoreEntry;
  differingIndexes: number[];
}): ReactElement {
  return (
    <Row>
      <View style={styles.conflictScores}>
        {entry.judgeScores.map(formatScore).map((score, index) =>
          differingIndexes.includes(index) ? (
            <Text
              key={index}
              variant="title"
              color="warning"
              aria-label={t('ringLive.conflict.differs', {score})}
              style={[styles.conflictScore, styles.differingScore]}>
              {score}
            </Text>
          ) : (
            <Text key={index} variant="title" style={styles.conflictScore}>
              {score}
            </Text>
          ),
        )}
      </View>
      <Text variant="total">{formatScore(sumScores(entry.judgeScores))}</Text>
    </Row>
  );
}

export function ConflictSheet({view, conflict, onClose}: ConflictSheetProps): ReactElement {
  const {kind, competitorId, round, entryIds} = conflict;
  const submitAction = useSubmitRingAction(view.ring.id);
  // While a score is typed: the entries that the scorer saw, which the keypad hides.
  const [seenEntryIds, setSeenEntryIds] = useState<string[]>();
  const entries = entryIds.flatMap(entryId => view.entries.find(({id}) => id === entryId) ?? []);
  const getAuthorName = useAuthorNames(
    view.ring.id,
    entries.map(({authorId}) => authorId),
  );
  const isEditable = canScore(view);
  const title = t(
    kind === 'pick' ? 'ringLive.conflict.pickQuestion' : 'ringLive.conflict.scoreQuestion',
    {name: getShortName(view, competitorId)},
  );
  const differingIndexes = kind === 'pick' ? [] : findDifferingIndexes(entries);
  const subtitle = joinDetails(
    round > 0 && formatTiebreakName(round),
    kind === 'score' &&
      t('ringLive.conflict.differingJudges', {
        count: differingIndexes.length,
        judges: differingIndexes.map(index => index + 1).join(', '),
      }),
  );

  function resolveConflict(chosenId: string, judgeScores?: number[]): void {
    const isApplied = submitAction({
      type: 'resolveConflict',
      competitorId,
      round,
      entryIds: seenEntryIds ?? entryIds,
      chosenId,
      judgeScores,
    });
    if (isApplied) {
      onClose();
    } else {
      setSeenEntryIds(undefined);
    }
  }

  function getChoiceLabel(entry: ScoreEntry): string {
    if (kind === 'pick') {
      return t(entry.isPick ? 'ringLive.conflict.usePick' : 'ringLive.conflict.useScores');
    }
    return t('ringLive.conflict.use', {total: formatScore(sumScores(entry.judgeScores))});
  }

  if (seenEntryIds) {
    return (
      <Sheet title={title} isTitleHidden isScrollable={false} onClose={onClose}>
        <Keypad
          ringState={view}
          name={getCompetitorName(view, competitorId)}
          subtitle={subtitle}
          initialState={createKeypadState(view.ring.judgeCount)}
          onSave={scores => resolveConflict(generateUuid(), scores)}
        />
      </Sheet>
    );
  }

  const typeLabel = t(
    entries.length > 2 ? 'ringLive.conflict.typeScoreOfMany' : 'ringLive.conflict.typeScore',
  );
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={
        isEditable &&
        kind === 'score' && (
          <Button variant="text" label={typeLabel} onPress={() => setSeenEntryIds(entryIds)} />
        )
      }>
      {entries.map(entry => {
        const name = getCompetitorName(view, entry.competitorId);
        const action = isEditable
          ? {label: getChoiceLabel(entry), onPress: () => resolveConflict(entry.id)}
          : undefined;
        return (
          <ConflictCard
            key={entry.id}
            authorName={getAuthorName(entry.authorId)}
            createdAt={entry.createdAt}
            action={action}>
            {kind === 'pick' && (
              <Text variant="title">
                {entry.isPick ? t('ringLive.tiebreak.picked', {name}) : name}
              </Text>
            )}
            {!entry.isPick && <EntryScores entry={entry} differingIndexes={differingIndexes} />}
          </ConflictCard>
        );
      })}
      {!isEditable && <Text color="textSecondary">{t('ringLive.conflict.watcherHint')}</Text>}
    </Sheet>
  );
}
