import {getFinalRoundNo, getLoserId, suggestRoundPairs, type Bout, type Bracket} from '@domain';
import type {Schemas} from 'data/api/types';

export type LiveBout = Schemas['LiveBout'];

interface EntrantNode {
  kind: 'entrant';
  roundNo: 0;
  competitorId: string;
}

interface BranchNode {
  roundNo: number;
  /** Where red and blue come from. */
  sources: [TreeNode, TreeNode];
}

export type BoutNode =
  | (BranchNode & {kind: 'finished'; bout: Bout})
  | (BranchNode & {kind: 'running'; bout: LiveBout})
  | (BranchNode & {kind: 'suggested'});

export type TreeNode = EntrantNode | BoutNode;

/** The competitor who advances from `node`, or undefined while that is open. */
export function getAdvancingId(node: TreeNode): string | undefined {
  if (node.kind === 'entrant') {
    return node.competitorId;
  }
  return node.kind === 'finished' ? node.bout.winnerId : undefined;
}

function createEntrantNode(competitorId: string): EntrantNode {
  return {kind: 'entrant', roundNo: 0, competitorId};
}

/** Returns one subtree per unbeaten competitor, except that the running pair shares one. */
function buildRecordedSubtrees(bracket: Bracket, runningBout: LiveBout | undefined): TreeNode[] {
  const subtrees = new Map<string, TreeNode>(
    bracket.participantIds.map(id => [id, createEntrantNode(id)]),
  );
  const getSources = ({redId, blueId}: LiveBout): BranchNode['sources'] => [
    subtrees.get(redId) ?? createEntrantNode(redId),
    subtrees.get(blueId) ?? createEntrantNode(blueId),
  ];

  for (const bout of bracket.bouts) {
    const {roundNo, winnerId} = bout;
    subtrees.set(winnerId, {kind: 'finished', bout, roundNo, sources: getSources(bout)});
    subtrees.delete(getLoserId(bout));
  }
  if (runningBout && !runningBout.isThirdPlace) {
    const sources = getSources(runningBout);
    const roundNo = Math.max(runningBout.roundNo, ...sources.map(node => node.roundNo + 1));
    subtrees.set(runningBout.redId, {kind: 'running', bout: runningBout, roundNo, sources});
    subtrees.delete(runningBout.blueId);
  }
  return [...subtrees.values()];
}

function hasRecordedBout(node: TreeNode): boolean {
  return node.kind === 'suggested' ? node.sources.some(hasRecordedBout) : node.kind !== 'entrant';
}

function getDepth(node: TreeNode): number {
  return node.kind === 'entrant' ? 0 : 1 + Math.max(...node.sources.map(getDepth));
}

/** Puts recorded bouts, then earlier rounds, on top, so that they are seen without scrolling. */
function orderSources(first: TreeNode, second: TreeNode): BranchNode['sources'] {
  const isSwapped =
    first.kind === 'suggested' &&
    !hasRecordedBout(first) &&
    (hasRecordedBout(second) || getDepth(second) > getDepth(first));
  return isSwapped ? [second, first] : [first, second];
}

/** Replaces each suggested pair of `subtrees` in `roundNo` by its bout. */
function addSuggestedBouts(
  subtrees: TreeNode[],
  roundNo: number,
  finalRoundNo: number,
): TreeNode[] {
  let pairedSubtrees = subtrees;
  for (const [red, blue] of suggestRoundPairs(subtrees, roundNo, finalRoundNo)) {
    const bout: BoutNode = {kind: 'suggested', roundNo, sources: orderSources(red, blue)};
    pairedSubtrees = pairedSubtrees
      .filter(node => node !== blue)
      .map(node => (node === red ? bout : node));
  }
  return pairedSubtrees;
}

/**
 * Returns the final, with the recorded bouts below it and suggested bouts where none is recorded
 * yet. Undefined with fewer than two competitors.
 */
export function buildBracketTree(bracket: Bracket, runningBout?: LiveBout): BoutNode | undefined {
  let subtrees = buildRecordedSubtrees(bracket, runningBout);
  const finalRoundNo = getFinalRoundNo(subtrees);
  for (let roundNo = 1; subtrees.length > 1; roundNo++) {
    subtrees = addSuggestedBouts(subtrees, roundNo, finalRoundNo);
  }
  const [root] = subtrees;
  return root?.kind === 'entrant' ? undefined : root;
}
