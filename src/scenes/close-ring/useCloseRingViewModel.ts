import {getPlacements} from '@domain';
import {useSubmitRingAction} from 'data/hooks/useRing';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectOwnCommands} from 'data/redux/selectors';
import {commandsDiscarded, isPrivateAction} from 'data/redux/slices/queue';
import type {RingView} from 'data/redux/slices/rings';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {useServices} from 'services';
import {describeCloseBlocker} from './describeCloseBlocker';

interface CloseRingViewModel {
  blockerText: string | null;
  /** The refused commands that would hold the close back in the queue. */
  refusedCount: number;
  closeRing: () => void;
  reviewRefusedCommands: () => void;
}

export function useCloseRingViewModel(view: RingView, onClose: () => void): CloseRingViewModel {
  const ringId = view.ring.id;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {haptics} = useServices();
  const submitAction = useSubmitRingAction(ringId);
  const commands = useAppSelector(selectOwnCommands).filter(command => command.ringId === ringId);

  function closeRing(): void {
    const earlierCloseIds = commands
      .filter(({action}) => action.type === 'closeRing')
      .map(({id}) => id);
    const isSubmitted = submitAction({type: 'closeRing', expectedPlacements: getPlacements(view)});
    onClose();
    if (isSubmitted) {
      // An earlier close that the server refused would hold this one back.
      dispatch(commandsDiscarded(earlierCloseIds));
      haptics.confirmSave();
      navigation.navigate('Podium', {ringId}, {pop: true});
    }
  }

  return {
    blockerText: describeCloseBlocker(view),
    refusedCount: commands.filter(
      ({action, refusalCode}) =>
        refusalCode !== null && action.type !== 'closeRing' && !isPrivateAction(action),
    ).length,
    closeRing,
    reviewRefusedCommands: () => navigation.navigate('Unsent'),
  };
}
