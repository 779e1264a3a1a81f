import type {Stores} from '../../database/stores.ts';
import type {Dependencies} from '../../dependencies.ts';
import {isValidName, normalizeName} from '../../domain/index.ts';
import type {RequestBody} from '../../http/api.ts';
import {createRefusalProblem, Problem} from '../../problem.ts';
import type {User} from './store.ts';

function requireAccount(user: User | undefined): User {
  if (!user) {
    throw new Problem(401, 'unauthorized', 'The account is deleted.');
  }
  return user;
}

/** Call it first in every transaction that checks a limit or the plan of the user. */
export async function lockUser(stores: Stores, userId: string): Promise<User> {
  return requireAccount(await stores.users.lock(userId));
}

export class UserService {
  constructor(private readonly dependencies: Dependencies) {}

  async getUser(userId: string): Promise<User> {
    return requireAccount(await this.dependencies.database.stores.users.find(userId));
  }

  updateUser(userId: string, fields: RequestBody<'updateUser'>): Promise<User> {
    return this.dependencies.database.transact(async stores => {
      if (fields.displayName !== undefined && !isValidName(fields.displayName)) {
        throw createRefusalProblem('invalid_name');
      }
      const user = await lockUser(stores, userId);
      const updatedUser = {
        ...user,
        ...fields,
        displayName: normalizeName(fields.displayName ?? user.displayName),
      };
      await stores.users.update(userId, updatedUser);
      return updatedUser;
    });
  }
}
