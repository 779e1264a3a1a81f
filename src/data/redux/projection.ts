import {v5 as deriveUuid} from 'uuid';
import {
  applyRingCommand,
  createNextRingDraft,
  createRingState,
  isRefusal,
  createRefusal,
  type Refusal,
  type RingAction,
  type RingDraft,
} from '@domain';
import {isPrivateAction, type QueuedCommand} from './slices/queue';
import {canScore, type RingView} from './slices/rings';

export type RingViews = Record<string, RingView>;

function createView(draft: RingDraft, {userId, issuedAt}: QueuedCommand): RingView | Refusal {
  const state = createRingState(draft, {authorId: userId, issuedAt});
  return isRefusal(state) ? state : {...state, role: 'scorer'};
}

function applyAction(
  view: RingView,
  action: RingAction,
  {id, userId, issuedAt}: QueuedCommand,
): RingView | Refusal {
  const outcome = applyRingCommand(view, {...action, commandId: id, authorId: userId, issuedAt});
  return isRefusal(outcome) ? outcome : {...outcome.state, role: view.role};
}

function computeChanges(
  command: QueuedCommand,
  view: RingView | undefined,
  nextView: RingView | undefined,
): RingView[] | Refusal {
  const {action} = command;
  let outcomes: (RingView | Refusal)[];
  if (action.type === 'createRing') {
    outcomes = [view ?? createView(action.draft, command)];
  } else if (!view) {
    outcomes = [createRefusal('ring_closed')];
  } else if (action.type === 'setRole') {
    outcomes = [{...view, role: action.role}];
  } else if (isPrivateAction(action)) {
    outcomes = [];
  } else if (action.type === 'startNextEvent') {
    const {nextRingId, choice} = action;
    outcomes = [
      applyAction(view, {type: 'linkNextRing', nextRingId, eventType: choice.eventType}, command),
      nextView
        ? {...nextView, role: 'scorer'}
        : createView(createNextRingDraft(view, choice, deriveUuid), command),
    ];
  } else {
    outcomes = [applyAction(view, action, command)];
  }
  return outcomes.find(isRefusal) ?? (outcomes as RingView[]);
}

/** Lets a long offline queue cost one engine run per new command, and keeps unchanged views identical. */
const changesByCommand = new WeakMap<
  QueuedCommand,
  {view?: RingView; nextView?: RingView; changes: RingView[] | Refusal}
>();

/** Returns `views` with the effect that the server will give `command`, or the engine's refusal. */
export function projectCommand(
  views: RingViews,
  command: QueuedCommand,
): {views: RingViews} | Refusal {
  const view = views[command.ringId];
  const nextView =
    command.action.type === 'startNextEvent' ? views[command.action.nextRingId] : undefined;
  let memo = changesByCommand.get(command);
  if (!memo || memo.view !== view || memo.nextView !== nextView) {
    memo = {view, nextView, changes: computeChanges(command, view, nextView)};
    changesByCommand.set(command, memo);
  }
  const {changes} = memo;
  return isRefusal(changes)
    ? changes
    : {
        views: {
          ...views,
          ...Object.fromEntries(changes.map(changed => [changed.ring.id, changed])),
        },
      };
}

/** The ring that the user starts to score with `command`, if any. */
function getNewlyScoredRingId({ringId, action}: QueuedCommand): string | undefined {
  if (action.type === 'startNextEvent') {
    return action.nextRingId;
  }
  return action.type === 'createRing' || (action.type === 'setRole' && action.role === 'scorer')
    ? ringId
    : undefined;
}

/** The ring that exists on the server only once `command` has succeeded, if any. */
export function getCreatedRingId(command: QueuedCommand): string | undefined {
  return command.action.type === 'setRole' ? undefined : getNewlyScoredRingId(command);
}

/** A command that the engine refuses has no effect here. It is still sent: the server decides. */
export function projectRings(
  confirmed: RingViews,
  commands: QueuedCommand[],
  scoresOneRing: boolean,
): RingViews {
  const views = commands.reduce((current, command) => {
    const outcome = projectCommand(current, command);
    return isRefusal(outcome) ? current : outcome.views;
  }, confirmed);

  const scoredRingId = commands.flatMap(command => getNewlyScoredRingId(command) ?? []).at(-1);
  if (!scoresOneRing || scoredRingId === undefined) {
    return views;
  }
  const isSwitchedAway = ({ring, role}: RingView): boolean =>
    canScore({ring, role}) && ring.id !== scoredRingId;
  return Object.fromEntries(
    Object.entries(views).map(([id, view]) => [
      id,
      isSwitchedAway(view) ? {...view, role: 'watcher'} : view,
    ]),
  );
}
