import {useState} from 'react';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {getCreatedRingId, type RingViews} from 'data/redux/projection';
import {
  selectIsOffline,
  selectOwnCommands,
  selectPendingCommands,
  selectRingViews,
} from 'data/redux/selectors';
import {retryRequested} from 'data/redux/slices/connection';
import {commandRetried, commandsDiscarded, type QueuedCommand} from 'data/redux/slices/queue';
import {describeError, t} from 'i18n';
import {formatEventType, joinDetails} from 'i18n/format';
import {useAppNavigation} from 'navigation/useAppNavigation';
import {describeCommand, type CommandDescription} from './describeCommand';

export interface UnsentItem extends CommandDescription {
  id: string;
  ringName: string;
  isRefused: boolean;
  reason: string;
  /** Undefined when the phone no longer has the ring. */
  openRing?: () => void;
}

interface UnsentViewModel {
  /** The refused commands first. */
  items: UnsentItem[];
  canSendNow: boolean;
  sendPendingCommands: () => void;
  retryCommand: (commandId: string) => void;
  requestDiscard: (commandId: string) => void;
  discardPrompt:
    {title: string; message: string; onConfirm: () => void; onClose: () => void} | undefined;
}

/** The commands in the ring that `command` would create, and in that ring's next events. */
function listDependentCommands(
  command: QueuedCommand,
  commands: QueuedCommand[],
  confirmedRings: RingViews,
): QueuedCommand[] {
  const ringId = getCreatedRingId(command);
  if (ringId === undefined || ringId in confirmedRings) {
    return [];
  }
  const laterCommands = commands.slice(commands.indexOf(command) + 1);
  return laterCommands
    .filter(later => later.ringId === ringId)
    .flatMap(later => [later, ...listDependentCommands(later, laterCommands, confirmedRings)]);
}

export function useUnsentViewModel(): UnsentViewModel {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const commands = useAppSelector(selectOwnCommands);
  const pendingCommands = useAppSelector(selectPendingCommands);
  const views = useAppSelector(selectRingViews);
  const confirmedRings = useAppSelector(state => state.rings.confirmed);
  const isOffline = useAppSelector(selectIsOffline);
  const [discardedId, setDiscardedId] = useState<string>();

  function describeReason(command: QueuedCommand): string {
    if (command.refusalCode !== null) {
      return describeError(command.refusalCode);
    }
    if (!pendingCommands.includes(command)) {
      return t('unsent.held');
    }
    return t(isOffline ? 'unsent.waitingForSignal' : 'unsent.sending');
  }

  function createItem(command: QueuedCommand): UnsentItem {
    const view = views[command.ringId];
    return {
      id: command.id,
      ringName: joinDetails(command.ringLabel, view && formatEventType(view.ring.eventType)),
      isRefused: command.refusalCode !== null,
      reason: describeReason(command),
      openRing: view && (() => navigation.push('RingLive', {ringId: command.ringId})),
      ...describeCommand(command, view),
    };
  }

  function createDiscardPrompt(command: QueuedCommand): UnsentViewModel['discardPrompt'] {
    const dependentIds = listDependentCommands(command, commands, confirmedRings).map(({id}) => id);
    const count = dependentIds.length;
    const onClose = (): void => setDiscardedId(undefined);
    return {
      title: t(count > 0 ? 'unsent.discardRingTitle' : 'unsent.discardTitle'),
      message: count > 0 ? t('unsent.discardRingMessage', {count}) : t('unsent.discardMessage'),
      onConfirm() {
        dispatch(commandsDiscarded([command.id, ...dependentIds]));
        onClose();
      },
      onClose,
    };
  }

  const items = commands.map(createItem);
  const discardedCommand = commands.find(({id}) => id === discardedId);
  return {
    items: [...items.filter(item => item.isRefused), ...items.filter(item => !item.isRefused)],
    canSendNow: isOffline && pendingCommands.length > 0,
    sendPendingCommands: () => dispatch(retryRequested()),
    retryCommand(commandId) {
      dispatch(commandRetried(commandId));
      dispatch(retryRequested());
    },
    requestDiscard: setDiscardedId,
    discardPrompt: discardedCommand && createDiscardPrompt(discardedCommand),
  };
}
