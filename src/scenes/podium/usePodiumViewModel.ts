import {useMemo} from 'react';
import {isPlaceholderName} from '@domain';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsOffline, selectOwnCommands} from 'data/redux/selectors';
import type {RingView} from 'data/redux/slices/rings';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {getPlacementRows, type PlacementRow} from './placements';

export interface PodiumViewModel {
  rows: PlacementRow[];
  /** The placed competitors whose name this user can still fill in. */
  unnamedRows: PlacementRow[];
  isScorer: boolean;
  /** Whether this phone's close of the ring is still in the queue, refused or not. */
  isCloseQueued: boolean;
  /** Whether that close waits for a signal. False on a good connection, so nothing flickers. */
  isClosePending: boolean;
  closeRefusalCode: string | null;
  /** The refused commands of this ring, other than a close. */
  refusedCount: number;
  openRing: () => void;
  reviewRefusedCommands: () => void;
}

export function usePodiumViewModel(view: RingView): PodiumViewModel {
  const ringId = view.ring.id;
  const navigation = useAppNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const commands = useAppSelector(selectOwnCommands).filter(command => command.ringId === ringId);
  const closeCommand = commands.find(({action}) => action.type === 'closeRing');
  const rows = useMemo(() => getPlacementRows(view), [view]);
  const isScorer = view.role === 'scorer';

  return {
    rows,
    unnamedRows: isScorer ? rows.filter(({name}) => isPlaceholderName(name)) : [],
    isScorer,
    isCloseQueued: closeCommand !== undefined,
    isClosePending: isOffline && closeCommand?.refusalCode === null,
    closeRefusalCode: closeCommand?.refusalCode ?? null,
    refusedCount: commands.filter(command => command.refusalCode && command !== closeCommand)
      .length,
    openRing: () => navigation.navigate('RingLive', {ringId}, {pop: true}),
    reviewRefusedCommands: () => navigation.navigate('Unsent'),
  };
}
