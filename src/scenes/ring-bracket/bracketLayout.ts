import {getLoserId, type Pairing} from '@domain';
import type {BoutNode, TreeNode} from './bracketTree';

function isBoutNode(node: TreeNode): node is BoutNode {
  return node.kind !== 'entrant';
}

/**
 * Returns the bouts of each column, top to bottom, with the final last. A bout's column follows
 * from its distance to the final, as placements do, so a wrong round number leaves no gap.
 */
export function layOutColumns(final: BoutNode | undefined): BoutNode[][] {
  const columns: BoutNode[][] = [];
  let column = final ? [final] : [];
  while (column.length > 0) {
    columns.unshift(column);
    column = column.flatMap(node => node.sources).filter(isBoutNode);
  }
  return columns;
}

/** The column of the running bout, else the first with a bout to come, else the final's. */
export function findCurrentColumnIndex(columns: BoutNode[][]): number {
  const findColumnIndex = (kind: BoutNode['kind']): number =>
    columns.findIndex(column => column.some(node => node.kind === kind));
  const indexes = [findColumnIndex('running'), findColumnIndex('suggested')];
  return indexes.find(index => index >= 0) ?? columns.length - 1;
}

/** The two beaten semifinalists, once both semifinals are finished. */
export function findThirdPlacePairing(final: BoutNode | undefined): Pairing | undefined {
  const [redId, blueId] = (final?.sources ?? []).flatMap(node =>
    node.kind === 'finished' ? getLoserId(node.bout) : [],
  );
  return final && redId && blueId
    ? {roundNo: final.roundNo, isThirdPlace: true, redId, blueId}
    : undefined;
}
