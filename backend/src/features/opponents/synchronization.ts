import {randomUUID} from 'node:crypto';
import type {Stores} from '../../database/stores.ts';
import {getPlanStatus, groupBy} from '../../domain/index.ts';
import type {Athlete} from '../athletes/store.ts';
import type {User} from '../users/store.ts';
import {loadEncounters, type Encounter} from './encounters.ts';
import type {Opponent, OpponentFilter} from './store.ts';

export interface OpponentHistory {
  opponent: Opponent;
  /** Newest first. */
  encounters: [Encounter, ...Encounter[]];
}

export interface OpponentIndex {
  athletes: Athlete[];
  /** Newest first. */
  encounters: Encounter[];
  /** The most recently met first. */
  histories: OpponentHistory[];
}

function indexByNameKey(opponents: Opponent[]): Map<string, Opponent> {
  return new Map(opponents.flatMap(opponent => opponent.nameKeys.map(key => [key, opponent])));
}

/** Omits the opponents that have no encounter. */
export function listHistories(opponents: Opponent[], encounters: Encounter[]): OpponentHistory[] {
  const opponentsByNameKey = indexByNameKey(opponents);
  const encountersByOpponent = groupBy(encounters, ({participant}) =>
    opponentsByNameKey.get(participant.nameKey),
  );
  return [...encountersByOpponent].flatMap(([opponent, [latest, ...earlier]]): OpponentHistory[] =>
    opponent && latest ? [{opponent, encounters: [latest, ...earlier]}] : [],
  );
}

/** Rings from before an upgrade count, and rings created after a lapse do not. */
function createMissingOpponents(
  {id: ownerId, premiumUntil}: User,
  opponents: Opponent[],
  encounters: Encounter[],
): Opponent[] {
  const opponentsByNameKey = indexByNameKey(opponents);
  const newOpponents = new Map<string, Opponent>();
  for (const {participant, ringCreatedAt} of encounters) {
    const {name, nameKey} = participant;
    const isKnown = opponentsByNameKey.has(nameKey) || newOpponents.has(nameKey);
    if (!isKnown && premiumUntil !== null && ringCreatedAt <= premiumUntil) {
      newOpponents.set(nameKey, {id: randomUUID(), ownerId, name, nameKeys: [nameKey]});
    }
  }
  return [...newOpponents.values()];
}

/**
 * Saves an opponent for each new name in the rings of the user's athletes, and drops those whose last
 * encounter is gone, as after a wrong mark or a corrected typo. `user` must come from `lockUser`.
 * With `filter`, it reads and changes only those opponents and names.
 */
export async function synchronizeOpponents(
  stores: Stores,
  user: User,
  now: Date,
  filter?: OpponentFilter,
): Promise<OpponentIndex> {
  const athletes = await stores.athletes.listByOwners([user.id]);
  const savedOpponents = await stores.opponents.listByOwner(user.id, filter);
  const nameKeys = filter && [
    ...(filter.nameKeys ?? []),
    ...savedOpponents.flatMap(opponent => opponent.nameKeys),
  ];
  const encounters = await loadEncounters(stores, user.id, athletes, nameKeys);
  const newOpponents = createMissingOpponents(user, savedOpponents, encounters);
  await stores.opponents.insert(newOpponents);

  const histories = listHistories([...savedOpponents, ...newOpponents], encounters);
  if (getPlanStatus(user.premiumUntil, now) === 'premium') {
    const metOpponents = new Set(histories.map(({opponent}) => opponent));
    const unmetOpponents = savedOpponents.filter(opponent => !metOpponents.has(opponent));
    await stores.opponents.delete(unmetOpponents.map(({id}) => id));
  }
  return {athletes, encounters, histories};
}
