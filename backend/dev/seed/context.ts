import {randomUUID} from 'node:crypto';
import type {Dependencies} from '../../src/dependencies.ts';
import type {RingAction} from '../../src/domain/index.ts';
import type {User} from '../../src/features/users/store.ts';
import type {Services} from '../../src/services.ts';

/** Seeds go through the services, so that they obey every rule and work on both kinds of database. */
export interface SeedContext {
  services: Services;
  dependencies: Dependencies;
}

export interface TestLogin {
  email: string;
  displayName: string;
  description: string;
}

export async function createSeedUser(
  {services, dependencies}: SeedContext,
  {email, displayName}: TestLogin,
): Promise<User> {
  const {user} = await dependencies.database.transact(stores =>
    services.auth.openSession(stores, email),
  );
  return services.users.updateUser(user.id, {displayName});
}

export async function executeSeedCommand(
  {services}: SeedContext,
  ringId: string,
  authorId: string,
  action: RingAction,
): Promise<void> {
  await services.ringCommands.executeCommand({ringId, authorId, commandId: randomUUID()}, action);
}

/** The local calendar date. The Swedish locale formats dates as YYYY-MM-DD. */
export function formatLocalDate(date: Date): string {
  return date.toLocaleDateString('sv');
}
