import {describe, expect, test} from 'vitest';
import {getToday} from '../../test/athletes.ts';
import {useTestServers} from '../../test/useTestServer.ts';
import {getPlanStatus} from '../../src/domain/index.ts';
import type {TestLogin} from './context.ts';
import {seedOnce} from './index.ts';
import {LAPSED_LOGIN, LINKED_LOGIN, PREMIUM_LOGIN} from './season.ts';

const servers = await useTestServers();
await Promise.all(servers.map(({server}) => seedOnce(server)));

describe.each(servers)('the seed on $name', ({server: {services, dependencies}}) => {
  async function loadLogin({email}: TestLogin) {
    const user = (await dependencies.database.stores.users.findByEmail(email))!;
    return {user, athletes: (await services.roster.listAthletes(user.id)).athletes};
  }

  describe("gives the premium login's first athlete", () => {
    async function loadHistory() {
      const {user, athletes} = await loadLogin(PREMIUM_LOGIN);
      return services.history.getHistory(user.id, athletes[0]!.id, {today: getToday()});
    }

    test('medals of each kind', async () => {
      expect((await loadHistory()).medals).toEqual({gold: 2, silver: 5, bronze: 4});
    });

    test('a progress line of six tournaments', async () => {
      expect((await loadHistory()).progress[0]?.points).toHaveLength(6);
    });

    test('every badge', async () => {
      expect((await loadHistory()).badges.filter(({award}) => award)).toHaveLength(4);
    });
  });

  test.each([
    {login: PREMIUM_LOGIN, name: 'Maya Okafor'},
    {login: LAPSED_LOGIN, name: 'Willa Chen'},
  ])('makes $name an opponent of $login.email', async ({login, name}) => {
    const {user} = await loadLogin(login);
    const {opponents} = await services.opponents.listOpponents(user.id);
    expect(opponents.filter(opponent => opponent.name === name)).toHaveLength(1);
  });

  test('lets the linked login watch that athlete in the ring in progress', async () => {
    const {user, athletes} = await loadLogin(LINKED_LOGIN);
    const mark = athletes[0]!.marks.find(({ringStatus}) => ringStatus === 'open')!;
    const {competitors} = await services.rings.getRing(user.id, mark.ringId);
    expect(competitors.find(({id}) => id === mark.competitorId)?.name).toBe('Ava Lindqvist');
  });

  test('shows the linked login a clip of that athlete', async () => {
    const {user, athletes} = await loadLogin(LINKED_LOGIN);
    const {clips} = await services.clips.listClips(user.id, athletes[0]!.id);
    expect(clips).toMatchObject([{contentType: 'video/mp4', durationSec: 6}]);
  });

  test('gives the lapsed login an expired premiumUntil', async () => {
    const {user} = await loadLogin(LAPSED_LOGIN);
    expect(getPlanStatus(user.premiumUntil, new Date())).toBe('lapsed');
  });

  test('gives the lapsed login one editable and one read-only athlete', async () => {
    const {athletes} = await loadLogin(LAPSED_LOGIN);
    expect(athletes.map(({isEditable}) => isEditable)).toEqual([true, false]);
  });
});
