import {randomUUID} from 'node:crypto';
import type {OperationId} from '../../src/http/api.ts';
import {createAthleteBody, getToday} from '../athletes.ts';
import {readFixture} from '../clips.ts';
import type {PopulatedAccount} from '../populatedAccount.ts';
import {createRingBody} from '../rings.ts';

/** A valid request by which an unrelated user tries to reach the owner's data. */
export interface Attempt {
  /** A success is an operation on the caller's own data. */
  expectedStatus: number;
  /** Overrides the path parameters, which default to the owner's ids. */
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  video?: Buffer;
  /** The attempt needs a disposable caller. */
  endsSession?: boolean;
}

export function getPathParams(account: PopulatedAccount): Record<string, string | undefined> {
  return {
    athleteId: account.athlete.id,
    boutId: account.boutId,
    clipId: account.clip.id,
    competitorId: account.openRing.ids.Ava,
    entryId: account.entryId,
    linkId: account.receivedLinkId,
    noteId: account.note.id,
    opponentId: account.opponentId,
    ringId: account.openRing.id,
  };
}

function getUrlQuery(url: string | null): Record<string, string> {
  return Object.fromEntries(new URLSearchParams(url?.split('?')[1]));
}

const expectStatus = (expectedStatus: number, body?: object): Attempt => ({expectedStatus, body});

/** The return type requires attempts for every operation in openapi.yaml. */
export function listAttempts(
  owner: PopulatedAccount,
  stranger: PopulatedAccount,
): Record<OperationId, Attempt[]> {
  const id = randomUUID();
  const today = getToday();
  const {openRing, bracketRing} = owner;
  const athleteId = owner.athlete.id;
  const competitorId = openRing.ids.Ava;
  const ownRing = {ringId: stranger.openRing.id, competitorId: stranger.openRing.ids.Priya ?? ''};
  const bout = {id, roundNo: 1, redId: bracketRing.ids.Priya, blueId: bracketRing.ids.Zoe};
  const upload = (expectedStatus: number, query: Record<string, string>): Attempt => ({
    expectedStatus,
    query: {id, athleteId: stranger.athlete.id, ringId: stranger.openRing.id, ...query},
    video: readFixture('h264.mp4'),
  });
  const listFileAttempts = (url: 'videoUrl' | 'thumbnailUrl'): Attempt[] => [
    {expectedStatus: 403, query: getUrlQuery(stranger.clip[url])},
    {expectedStatus: 403, query: {...getUrlQuery(owner.clip[url]), viewerId: stranger.user.id}},
  ];

  return {
    getHealth: [expectStatus(200)],
    requestCode: [expectStatus(204, {email: owner.user.email})],
    verifyCode: [expectStatus(401, {email: owner.user.email, code: 'wrong'})],
    signOut: [{expectedStatus: 204, endsSession: true}],
    getUser: [expectStatus(200)],
    updateUser: [expectStatus(200, {notifyLinks: false}), expectStatus(400, {id: owner.user.id})],
    deleteUser: [{expectedStatus: 204, endsSession: true}],
    createPurchase: [expectStatus(409, {store: 'app_store', receipt: owner.receipt})],

    listRings: [expectStatus(200), {expectedStatus: 200, query: {date: today}}],
    createRing: [
      expectStatus(409, createRingBody({id: openRing.id})),
      expectStatus(403, createRingBody({tournament: openRing.tournament})),
    ],
    getRing: [expectStatus(404)],
    deleteRing: [expectStatus(404)],
    listAuthors: [expectStatus(404)],
    startNextEvent: [expectStatus(404, {eventType: 'weapons_traditional', withdrawnIds: []})],
    joinRing: [expectStatus(404, {joinCode: owner.closedRing.joinCode, role: 'watcher'})],
    setRole: [expectStatus(404, {role: 'watcher'}), expectStatus(404, {role: 'scorer'})],
    leaveRing: [expectStatus(404)],

    addCompetitors: [expectStatus(404, {competitors: [{id, name: 'Lily'}]})],
    removeCompetitor: [expectStatus(404)],
    renameCompetitor: [expectStatus(404, {name: 'Lily'})],
    moveCompetitor: [expectStatus(404, {order: 2})],
    setWithdrawal: [expectStatus(404, {isWithdrawn: true})],
    addEntry: [expectStatus(404, {id, competitorId, round: 0, judgeScores: [1, 1, 1]})],
    retractEntry: [expectStatus(404)],
    addPick: [expectStatus(404, {id, competitorId, round: 1})],
    recordBout: [
      {
        expectedStatus: 404,
        params: {ringId: bracketRing.id},
        body: {...bout, redPoints: 5, bluePoints: 0},
      },
    ],
    retractBout: [{expectedStatus: 404, params: {ringId: bracketRing.id}}],
    resolveConflict: [
      expectStatus(404, {
        competitorId,
        round: 0,
        entryIds: [owner.entryId],
        chosenId: owner.entryId,
      }),
    ],
    closeRing: [expectStatus(404, {})],

    listAthletes: [expectStatus(200)],
    createAthlete: [expectStatus(409, createAthleteBody({id: athleteId}))],
    updateAthlete: [expectStatus(404, {name: 'Lily'})],
    deleteAthlete: [expectStatus(404)],
    getHistory: [{expectedStatus: 404, query: {today}}],
    listRingMarks: [expectStatus(404)],
    setAthleteMark: [
      expectStatus(404, {athleteId: stranger.athlete.id}),
      {expectedStatus: 404, params: ownRing, body: {athleteId}},
    ],
    removeAthleteMark: [expectStatus(404)],

    listLinks: [expectStatus(200)],
    createLink: [
      expectStatus(404, {email: stranger.relative.email, relationship: 'parent', athleteId}),
    ],
    acceptLink: [
      expectStatus(404, {athleteId: stranger.athlete.id}),
      {expectedStatus: 404, params: {linkId: stranger.receivedLinkId}, body: {athleteId}},
    ],
    declineLink: [expectStatus(404)],
    removeLink: [expectStatus(404)],

    listNotifications: [expectStatus(200)],
    acknowledgeNotifications: [expectStatus(204, {ids: owner.notificationIds})],

    listOpponents: [expectStatus(200)],
    getOpponent: [expectStatus(404)],
    renameOpponent: [expectStatus(404, {name: 'Lily'})],
    deleteOpponent: [expectStatus(404)],
    mergeOpponent: [
      expectStatus(404, {duplicateId: stranger.opponentId}),
      {
        expectedStatus: 404,
        params: {opponentId: stranger.opponentId},
        body: {duplicateId: owner.opponentId},
      },
    ],
    listRingOpponents: [expectStatus(404)],
    saveNote: [
      expectStatus(404, {ringId: openRing.id, competitorId, text: 'Replaced'}),
      expectStatus(200, {...ownRing, text: 'Replaced'}),
    ],
    deleteNote: [expectStatus(204)],

    createClip: [
      upload(404, {athleteId}),
      upload(409, {ringId: openRing.id}),
      upload(409, {id: owner.clip.id}),
    ],
    listClips: [expectStatus(404)],
    getClip: [expectStatus(404)],
    getClipUsage: [expectStatus(200)],
    getClipVideo: listFileAttempts('videoUrl'),
    getClipThumbnail: listFileAttempts('thumbnailUrl'),
    deleteClip: [expectStatus(404)],
  };
}
