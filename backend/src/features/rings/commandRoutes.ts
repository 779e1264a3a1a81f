import {randomUUID} from 'node:crypto';
import type {Request} from 'express';
import type {RingAction, RingEvent} from '../../domain/index.ts';
import type {Routes} from '../../http/api.ts';
import type {Services} from '../../services.ts';
import type {Session} from '../auth/store.ts';
import type {CommandOrigin} from './commandService.ts';

/** Each of these operations is named after the action that it carries. */
type CommandOperationId = Exclude<RingAction['type'], 'linkNextRing'>;

interface CommandRequest {
  session: Session;
  params: {ringId: string};
  request: Request;
}

export function getCommandOrigin({session, params, request}: CommandRequest): CommandOrigin {
  return {
    ringId: params.ringId,
    authorId: session.userId,
    commandId: request.get('Idempotency-Key') ?? randomUUID(),
  };
}

export function createRingCommandRoutes({ringCommands}: Services): Routes<CommandOperationId> {
  function executeAction(call: CommandRequest, action: RingAction): Promise<{events: RingEvent[]}> {
    return ringCommands.executeCommand(getCommandOrigin(call), action);
  }
  return {
    addCompetitors: call => executeAction(call, {type: 'addCompetitors', ...call.body}),
    renameCompetitor: call =>
      executeAction(call, {
        type: 'renameCompetitor',
        competitorId: call.params.competitorId,
        ...call.body,
      }),
    moveCompetitor: call =>
      executeAction(call, {
        type: 'moveCompetitor',
        competitorId: call.params.competitorId,
        ...call.body,
      }),
    setWithdrawal: call =>
      executeAction(call, {
        type: 'setWithdrawal',
        competitorId: call.params.competitorId,
        ...call.body,
      }),
    removeCompetitor: call =>
      executeAction(call, {type: 'removeCompetitor', competitorId: call.params.competitorId}),
    addEntry: call => executeAction(call, {type: 'addEntry', ...call.body}),
    addPick: call => executeAction(call, {type: 'addPick', ...call.body}),
    retractEntry: call => executeAction(call, {type: 'retractEntry', entryId: call.params.entryId}),
    recordBout: call => executeAction(call, {type: 'recordBout', ...call.body}),
    retractBout: call => executeAction(call, {type: 'retractBout', boutId: call.params.boutId}),
    resolveConflict: call => executeAction(call, {type: 'resolveConflict', ...call.body}),
    closeRing: call => executeAction(call, {type: 'closeRing', ...call.body}),
  };
}
