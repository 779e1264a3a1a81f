import {PREMIUM_USER} from '../../../../test/athletes';
import {ClipUploadApp} from '../../../../test/clipUploadApp';
import {createProblem} from '../../../../test/fakeHttp';
import {runTimers} from '../../../../test/runningApp';
import {signOut} from '../sessionActions';
import {commandQueued, commandsDiscarded} from '../slices/queue';
import {sessionExpired, signedIn} from '../slices/session';
import {COMMAND_DELAY_LIMIT_MS} from './clipUploads';

const MARK_COMMAND = {
  id: 'command',
  userId: PREMIUM_USER.id,
  ringId: 'ring',
  action: {type: 'markAthlete', competitorId: 'competitor', athleteId: 'athlete'},
  refusalCode: null,
};

let app, device, clipServer;

beforeEach(async () => {
  app = new ClipUploadApp();
  ({device, clipServer} = app);
  await runTimers();
});
afterEach(() => app.stop());

describe('ring commands', () => {
  test('an upload starts only after the pending commands', async () => {
    await app.dispatch(commandQueued(MARK_COMMAND));
    await app.attachClip();
    expect(clipServer.uploadRequests).toEqual([]);

    await app.dispatch(commandsDiscarded([MARK_COMMAND.id]));

    expect(clipServer.clips).toHaveLength(1);
  });

  test('a delayed command aborts the upload', async () => {
    await app.attachClip('pending');

    await app.dispatch(commandQueued(MARK_COMMAND));
    await runTimers(COMMAND_DELAY_LIMIT_MS);

    expect(clipServer.uploadRequests).toMatchObject([{signal: {aborted: true}}]);
  });

  test('a command that is answered at once does not abort the upload', async () => {
    app.phone.server.on('PUT /rings/ring/competitors/competitor/athlete', {status: 204});
    await app.attachClip('pending');

    await app.dispatch(commandQueued(MARK_COMMAND));
    await runTimers(COMMAND_DELAY_LIMIT_MS);

    expect(clipServer.uploadRequests).toMatchObject([{signal: {aborted: false}}]);
  });
});

describe('accounts and files', () => {
  test('a clip outlives an expired session', async () => {
    await app.attachClip(createProblem(401, 'unauthorized'));
    clipServer.uploadBehavior = 'accept';

    await app.dispatch(signedIn({token: 'new-token', user: PREMIUM_USER}));

    expect(clipServer.clips).toHaveLength(1);
  });

  test('another account does not send the clip', async () => {
    await app.attachClip('pending');
    await app.dispatch(sessionExpired());

    await app.dispatch(signedIn({token: 'other-token', user: {...PREMIUM_USER, id: 'other'}}));

    expect(clipServer.uploadRequests).toHaveLength(1);
  });

  test('signing out deletes the files', async () => {
    await app.attachClip('pending');

    await app.dispatch(signOut());

    expect(device.files.size).toBe(0);
  });

  test('a start deletes orphaned files and keeps a draft’s', async () => {
    const id = await app.recordDraft();
    device.files.set('orphan/original.mp4', 1);

    await app.restart();

    expect([...device.files.keys()]).toEqual([`${id}/original.mov`, `${id}/thumbnail.jpg`]);
  });
});
