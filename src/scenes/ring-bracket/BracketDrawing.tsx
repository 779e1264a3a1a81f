import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {VirtualList} from 'components/VirtualList';
import {t} from 'i18n';
import {findCurrentColumnIndex} from './bracketLayout';
import type {BoutNode} from './bracketTree';
import {ColumnHeadings} from './ColumnHeadings';
import {drawingStyles as styles} from './drawingStyles';
import {NodeCard, RunningBoutCard, FinishedBoutCard} from './NodeCard';
import type {BracketProps} from './useBracketViewModel';

interface BranchProps {
  node: BoutNode;
  isFinal: boolean;
  context: BracketProps;
}

/** A bout of the right column, joined to its two sources in the left column. */
function Branch({node, isFinal, context}: BranchProps): ReactElement {
  return (
    <View style={styles.branch}>
      <View style={styles.column}>
        {node.sources.map((source, index) => (
          <View key={index} style={styles.source}>
            <NodeCard node={source} context={context} />
            <View style={[styles.elbow, index === 0 ? styles.upperElbow : styles.lowerElbow]} />
          </View>
        ))}
      </View>
      <View style={styles.stem} />
      <View style={styles.column}>
        <View>
          <NodeCard node={node} context={context} />
        </View>
      </View>
      <View style={[styles.exit, !isFinal && styles.continuedExit]} />
    </View>
  );
}

function ThirdPlace({context}: {context: BracketProps}): ReactElement | null {
  const {bracket, runningBout, thirdPlacePairing, startBout} = context.model;
  const [finishedBout] = bracket.thirdPlaceBouts;
  if (thirdPlacePairing) {
    return (
      <Button
        label={t('bracket.scoreThirdPlace')}
        icon="medal-outline"
        variant="secondary"
        onPress={() => startBout(thirdPlacePairing)}
      />
    );
  }
  const card = finishedBout ? (
    <FinishedBoutCard bout={finishedBout} context={context} />
  ) : (
    runningBout?.isThirdPlace && <RunningBoutCard bout={runningBout} context={context} />
  );
  return card ? <Section title={t('bracket.round.thirdPlace')}>{card}</Section> : null;
}

interface BracketDrawingProps extends BracketProps {
  header: ReactElement;
}

/** Shows two rounds at a time, so that a late round is as compact as the first. */
export function BracketDrawing({header, ...context}: BracketDrawingProps): ReactElement {
  const {columns} = context.model;
  const lastIndex = columns.length - 1;
  const currentIndex = findCurrentColumnIndex(columns);
  // A chosen round holds until the ring moves on to another one.
  const [choice, setChoice] = useState<{index: number; currentIndex: number}>();
  const requestedIndex = choice?.currentIndex === currentIndex ? choice.index : currentIndex;
  const rightIndex = Math.min(Math.max(requestedIndex, 1), lastIndex);
  const nodes = columns[rightIndex] ?? [];
  const hasSuggestions = columns.flat().some(node => node.kind === 'suggested') && lastIndex > 0;

  return (
    <VirtualList
      data={nodes}
      extraData={context}
      renderItem={({item}) =>
        rightIndex === 0 ? (
          <View style={styles.onlyBout}>
            <NodeCard node={item} context={context} />
          </View>
        ) : (
          <Branch node={item} isFinal={rightIndex === lastIndex} context={context} />
        )
      }
      ListHeaderComponent={
        <>
          {header}
          {lastIndex >= 0 && (
            <ColumnHeadings
              rightIndex={rightIndex}
              columnCount={columns.length}
              onChange={index => setChoice({index, currentIndex})}
            />
          )}
        </>
      }
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <EmptyState
            illustration="guard"
            title={t('bracket.emptyTitle')}
            message={t('bracket.emptyMessage')}
          />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {rightIndex === lastIndex && <ThirdPlace context={context} />}
          {hasSuggestions && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('bracket.suggestionHint')}
            </Text>
          )}
        </View>
      }
    />
  );
}
