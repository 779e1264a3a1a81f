import type {ReactElement} from 'react';
import {View} from 'react-native';
import {getOpenConflicts, type Bout} from '@domain';
import {PendingPill} from 'components/PendingPill';
import {Pill} from 'components/Pill';
import {Touchable} from 'components/Touchable';
import {useAppSelector} from 'data/redux/hooks';
import {selectPendingRingCommands} from 'data/redux/selectors';
import {t} from 'i18n';
import {joinDetails} from 'i18n/format';
import {BoutSide, BoutSides} from './BoutSides';
import {formatBoutResult, formatPair} from './bracketText';
import {getAdvancingId, type BoutNode, type LiveBout, type TreeNode} from './bracketTree';
import {drawingStyles as styles} from './drawingStyles';
import {SIDES} from './runningBout';
import type {BracketProps} from './useBracketViewModel';

interface CardProps<Subject> {
  bout: Subject;
  context: BracketProps;
}

export function FinishedBoutCard({bout, context}: CardProps<Bout>): ReactElement {
  const {view, model} = context;
  const isPending = useAppSelector(state =>
    selectPendingRingCommands(state, view.ring.id).some(
      ({action}) => action.type === 'recordBout' && action.id === bout.id,
    ),
  );
  const conflict = getOpenConflicts(view).find(({entryIds}) => entryIds.includes(bout.id));

  return (
    <Touchable
      label={joinDetails(
        formatBoutResult(view, bout),
        conflict && t('bracket.check'),
        isPending && t('rings.pending'),
      )}
      onPress={() =>
        model.openSheet(conflict ? {kind: 'conflict', conflict} : {kind: 'bout', boutId: bout.id})
      }
      style={[styles.card, conflict && styles.conflictCard]}>
      <BoutSides view={view} bout={bout} isShort />
      <View style={styles.status}>
        {conflict && <Pill tone="warning" icon="alert" text={t('bracket.check')} />}
        {isPending && !conflict && <PendingPill />}
      </View>
    </Touchable>
  );
}

export function RunningBoutCard({bout, context}: CardProps<LiveBout>): ReactElement {
  const {view, model} = context;
  return (
    <Touchable
      label={joinDetails(formatPair(view, bout), t('bracket.now'))}
      onPress={model.openRunningBout}
      style={[styles.card, styles.runningCard]}>
      <BoutSides view={view} bout={bout} isShort />
    </Touchable>
  );
}

function SuggestedBoutCard({bout, context}: CardProps<BoutNode>): ReactElement {
  const {view, model} = context;
  const [redId, blueId] = bout.sources.map(getAdvancingId);
  const sides = SIDES.map(side => (
    <BoutSide
      key={side}
      view={view}
      side={side}
      competitorId={side === 'red' ? redId : blueId}
      result={t('bracket.marks.none')}
      isShort
    />
  ));
  const style = [styles.card, styles.suggestedCard];
  if (!redId || !blueId || !model.isScorer || model.runningBout) {
    return <View style={style}>{sides}</View>;
  }
  const pairing = {roundNo: bout.roundNo, isThirdPlace: false, redId, blueId};
  return (
    <Touchable
      label={joinDetails(formatPair(view, pairing), t('bracket.suggested'))}
      onPress={() => model.openSheet({kind: 'pair', pairing})}
      style={style}>
      {sides}
    </Touchable>
  );
}

export function NodeCard({node, context}: {node: TreeNode; context: BracketProps}): ReactElement {
  switch (node.kind) {
    case 'finished':
      return <FinishedBoutCard bout={node.bout} context={context} />;
    case 'running':
      return <RunningBoutCard bout={node.bout} context={context} />;
    case 'suggested':
      return <SuggestedBoutCard bout={node} context={context} />;
    case 'entrant':
      return (
        <View style={styles.card}>
          <BoutSide view={context.view} competitorId={node.competitorId} isShort />
        </View>
      );
  }
}
