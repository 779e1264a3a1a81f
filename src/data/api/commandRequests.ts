import type {AxiosRequestConfig} from 'axios';
import type {QueuedAction, QueuedCommand} from 'data/redux/slices/queue';

type Route = [method: 'post' | 'put' | 'delete', path: string, body?: object];

function getRoute(ringId: string, action: QueuedAction): Route {
  const ringPath = `/rings/${ringId}`;
  const {type: _type, ...fields} = action;
  switch (action.type) {
    // The scorer has already agreed to the switch, and scores may be queued behind these commands.
    case 'createRing':
      return ['post', '/rings', {...action.draft, switchRing: true}];
    case 'setRole':
      return ['put', `${ringPath}/membership`, {role: action.role, switchRing: true}];
    case 'startNextEvent':
      return ['post', `${ringPath}/next-events`, action.choice];
    case 'markAthlete': {
      const markPath = `${ringPath}/competitors/${action.competitorId}/athlete`;
      const {athleteId} = action;
      return athleteId === null ? ['delete', markPath] : ['put', markPath, {athleteId}];
    }
    case 'saveNote':
      return [
        'put',
        `/notes/${action.noteId}`,
        {ringId, competitorId: action.competitorId, text: action.text},
      ];
    case 'deleteNote':
      return ['delete', `/notes/${action.noteId}`];
    case 'addCompetitors':
      return ['post', `${ringPath}/competitors`, fields];
    case 'renameCompetitor':
      return ['put', `${ringPath}/competitors/${action.competitorId}/name`, {name: action.name}];
    case 'moveCompetitor':
      return ['put', `${ringPath}/competitors/${action.competitorId}/order`, {order: action.order}];
    case 'setWithdrawal':
      return [
        'put',
        `${ringPath}/competitors/${action.competitorId}/withdrawal`,
        {isWithdrawn: action.isWithdrawn},
      ];
    case 'removeCompetitor':
      return ['delete', `${ringPath}/competitors/${action.competitorId}`];
    case 'addEntry':
      return ['post', `${ringPath}/entries`, fields];
    case 'addPick':
      return ['post', `${ringPath}/picks`, fields];
    case 'retractEntry':
      return ['delete', `${ringPath}/entries/${action.entryId}`];
    case 'recordBout':
      return ['post', `${ringPath}/bouts`, fields];
    case 'retractBout':
      return ['delete', `${ringPath}/bouts/${action.boutId}`];
    case 'resolveConflict':
      return ['post', `${ringPath}/resolutions`, fields];
    case 'closeRing':
      return ['post', `${ringPath}/close`, fields];
  }
}

export function createCommandRequest({id, ringId, action}: QueuedCommand): AxiosRequestConfig {
  const [method, url, data] = getRoute(ringId, action);
  return {method, url, data, headers: {'Idempotency-Key': id}};
}
