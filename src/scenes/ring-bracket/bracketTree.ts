import {getLoserId, type Bout, type Bracket} from '@domain';
import type {Schemas} from 'data/api/types';

export type LiveBout = Schemas['LiveBout'];

export interface EntrantNode {
  kind: 'entrant';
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

function getNodeRoundNo(node: TreeNode): number {
  return node.kind === 'entrant' ? 0 : node.roundNo;
}

/** Returns one subtree per unbeaten competitor, except that the running pair shares one. */
function buildRecordedSubtrees(bracket: Bracket, runningBout: LiveBout | undefined): TreeNode[] {
  const subtrees = new Map<string, TreeNode>(
    bracket.participantIds.map(competitorId => [competitorId, {kind: 'entrant', competitorId}]),
  );
  const getSources = ({redId, blueId}: LiveBout): BranchNode['sources'] => [
    subtrees.get(redId) ?? {kind: 'entrant', competitorId: redId},
    subtrees.get(blueId) ?? {kind: 'entrant', competitorId: blueId},
  ];

  for (const bout of bracket.bouts) {
    const {roundNo, winnerId} = bout;
    subtrees.set(winnerId, {kind: 'finished', bout, roundNo, sources: getSources(bout)});
    subtrees.delete(getLoserId(bout));
  }
  if (runningBout && !runningBout.isThirdPlace) {
    const sources = getSources(runningBout);
    const roundNo = Math.max(runningBout.roundNo, ...sources.map(node => getNodeRoundNo(node) + 1));
    subtrees.set(runningBout.redId, {kind: 'running', bout: runningBout, roundNo, sources});
    subtrees.delete(runningBout.blueId);
  }
  return [...subtrees.values()];
}

/** A subtree that ends in round r occupies 2^r first-round slots. */
function countSlots(subtrees: TreeNode[]): number {
  return subtrees.reduce((sum, node) => sum + 2 ** getNodeRoundNo(node), 0);
}

function hasRecordedBout(node: TreeNode): boolean {
  return node.kind === 'suggested' ? node.sources.some(hasRecordedBout) : node.kind !== 'entrant';
}

/** Puts recorded bouts above mere suggestions, so that they are seen without scrolling. */
function orderSources(first: TreeNode, second: TreeNode): BranchNode['sources'] {
  const isSwapped =
    first.kind === 'suggested' && !hasRecordedBout(first) && hasRecordedBout(second);
  return isSwapped ? [second, first] : [first, second];
}

/** Adds the fewest bouts to round `roundNo` with which the bracket still fits into `slotCount`. */
function suggestRound(subtrees: TreeNode[], roundNo: number, slotCount: number): TreeNode[] {
  const laterSubtrees = subtrees.filter(node => getNodeRoundNo(node) > roundNo);
  const advancingCount = Math.floor((slotCount - countSlots(laterSubtrees)) / 2 ** roundNo);
  const boutCount = subtrees.length - laterSubtrees.length - advancingCount;
  const freeSubtrees = subtrees.filter(node => getNodeRoundNo(node) < roundNo);

  let pairedSubtrees = subtrees;
  for (let index = 0; index < boutCount; index++) {
    const [red, blue] = freeSubtrees.slice(2 * index);
    if (red && blue) {
      const bout: BoutNode = {kind: 'suggested', roundNo, sources: orderSources(red, blue)};
      pairedSubtrees = pairedSubtrees
        .filter(node => node !== blue)
        .map(node => (node === red ? bout : node));
    }
  }
  return pairedSubtrees;
}

/**
 * Returns the final, with the recorded bouts below it and suggested bouts where none is recorded
 * yet. Undefined with fewer than two competitors.
 */
export function buildBracketTree(bracket: Bracket, runningBout?: LiveBout): BoutNode | undefined {
  let subtrees = buildRecordedSubtrees(bracket, runningBout);
  const finalRoundNo = Math.ceil(Math.log2(countSlots(subtrees)));
  for (let roundNo = 1; subtrees.length > 1; roundNo++) {
    subtrees = suggestRound(subtrees, roundNo, 2 ** finalRoundNo);
  }
  const [root] = subtrees;
  return root?.kind === 'entrant' ? undefined : root;
}
