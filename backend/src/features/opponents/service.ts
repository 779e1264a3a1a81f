import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {createNameKey, isValidName, normalizeName} from '../../domain/index.ts';
import type {ResponseBody} from '../../http/api.ts';
import {createRefusalProblem, Problem} from '../../problem.ts';
import {loadRingState, requireReadAccess} from '../rings/access.ts';
import {requirePremium} from '../users/requirePremium.ts';
import {lockUser} from '../users/service.ts';
import type {User} from '../users/store.ts';
import {requirePremiumOrLapsed} from './access.ts';
import {
  createNoteFilter,
  describeOpponent,
  describeOpponentDetails,
  describeRingOpponents,
} from './responses.ts';
import type {Opponent, OpponentFilter} from './store.ts';
import {publishOpponentsUpdated} from './signals.ts';
import {
  listHistories,
  synchronizeOpponents,
  type OpponentHistory,
  type OpponentIndex,
} from './synchronization.ts';

type OpponentDetails = ResponseBody<'getOpponent'>;
type IndexLoader = (filter?: OpponentFilter) => Promise<OpponentIndex>;

function requireHistory(
  {histories}: Pick<OpponentIndex, 'histories'>,
  opponentId: string,
): OpponentHistory {
  const history = histories.find(({opponent}) => opponent.id === opponentId);
  if (!history) {
    throw new Problem(404, 'opponent_not_found', 'The caller has no opponent with this id.');
  }
  return history;
}

/** `index` must hold the encounters of all of `opponent.nameKeys`. */
async function updateOpponent(
  stores: Stores,
  index: OpponentIndex,
  opponent: Opponent,
): Promise<OpponentDetails> {
  const {id, ownerId, name, nameKeys} = opponent;
  await stores.opponents.update(id, {name, nameKeys});
  await publishOpponentsUpdated(stores, [ownerId]);
  const histories = listHistories([opponent], index.encounters);
  return describeOpponentDetails(
    requireHistory({histories}, id),
    index.athletes,
    await stores.notes.listByOwner(ownerId),
  );
}

export class OpponentService {
  constructor(private readonly dependencies: Dependencies) {}

  listOpponents(userId: string): Promise<ResponseBody<'listOpponents'>> {
    return this.transact(userId, requirePremiumOrLapsed, async (_stores, loadIndex) => {
      const {histories} = await loadIndex();
      return {opponents: histories.map(describeOpponent)};
    });
  }

  getOpponent(userId: string, opponentId: string): Promise<OpponentDetails> {
    return this.transact(userId, requirePremiumOrLapsed, async (stores, loadIndex) => {
      const index = await loadIndex({ids: [opponentId]});
      return describeOpponentDetails(
        requireHistory(index, opponentId),
        index.athletes,
        await stores.notes.listByOwner(userId),
      );
    });
  }

  listRingOpponents(userId: string, ringId: string): Promise<ResponseBody<'listRingOpponents'>> {
    return this.transact(userId, requirePremiumOrLapsed, async (stores, loadIndex) => {
      await requireReadAccess(stores, ringId, userId);
      const state = await loadRingState(stores, ringId);
      const nameKeys = state.competitors.flatMap(({name}) => createNameKey(name) ?? []);
      const index = await loadIndex({nameKeys});
      const marks = await stores.marks.listByRing(ringId);
      const ownMarks = marks.filter(mark => mark.userId === userId);
      const notes = await stores.notes.listByOwner(userId);
      return {competitors: describeRingOpponents(state, index, ownMarks, notes)};
    });
  }

  renameOpponent(userId: string, opponentId: string, name: string): Promise<OpponentDetails> {
    return this.transact(userId, requirePremium, async (stores, loadIndex) => {
      const nameKey = createNameKey(name);
      const index = await loadIndex({
        ids: [opponentId],
        nameKeys: nameKey === null ? [] : [nameKey],
      });
      const {opponent} = requireHistory(index, opponentId);
      if (!isValidName(name) || nameKey === null) {
        throw createRefusalProblem('invalid_name');
      }
      const otherHistories = index.histories.filter(history => history.opponent !== opponent);
      if (otherHistories.some(history => history.opponent.nameKeys.includes(nameKey))) {
        throw new Problem(409, 'opponent_name_taken', 'name matches another opponent.');
      }
      return updateOpponent(stores, index, {
        ...opponent,
        name: normalizeName(name),
        nameKeys: [...new Set([...opponent.nameKeys, nameKey])],
      });
    });
  }

  mergeOpponent(userId: string, opponentId: string, duplicateId: string): Promise<OpponentDetails> {
    return this.transact(userId, requirePremium, async (stores, loadIndex) => {
      const index = await loadIndex({ids: [opponentId, duplicateId]});
      const {opponent} = requireHistory(index, opponentId);
      const {opponent: duplicate} = requireHistory(index, duplicateId);
      if (duplicate === opponent) {
        throw new Problem(422, 'invalid_merge', 'duplicateId must differ from opponentId.');
      }
      await stores.opponents.delete([duplicateId]);
      return updateOpponent(stores, index, {
        ...opponent,
        nameKeys: [...opponent.nameKeys, ...duplicate.nameKeys],
      });
    });
  }

  deleteOpponent(userId: string, opponentId: string): Promise<void> {
    return this.transact(userId, requirePremiumOrLapsed, async (stores, loadIndex) => {
      const index = await loadIndex({ids: [opponentId]});
      const {opponent, encounters} = requireHistory(index, opponentId);
      const filterNotes = createNoteFilter(await stores.notes.listByOwner(userId));
      const noteIds = filterNotes(opponent.nameKeys).map(({id}) => id);
      await stores.notes.delete(userId, noteIds);
      await stores.opponents.insertExclusions(
        encounters.map(({result, participant}) => ({
          ownerId: userId,
          ringId: result.ring.id,
          competitorId: participant.competitorId,
        })),
      );
      await stores.opponents.delete([opponentId]);
      await publishOpponentsUpdated(stores, [userId]);
    });
  }

  /** Runs `work` under the user's lock, after checking the plan. `loadIndex` also synchronizes the opponents. */
  private transact<Result>(
    userId: string,
    requirePlan: (user: User, now: Date) => void,
    work: (stores: Stores, loadIndex: IndexLoader) => Promise<Result>,
  ): Promise<Result> {
    return this.dependencies.database.transact(async stores => {
      const user = await lockUser(stores, userId);
      const now = this.dependencies.getNow();
      requirePlan(user, now);
      return work(stores, filter => synchronizeOpponents(stores, user, now, filter));
    });
  }
}
