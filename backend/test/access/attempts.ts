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
  /** The request revokes the caller's session, so it needs a user of its own. */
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

const createAttempt = (expectedStatus: number, body?: object): Attempt => ({expectedStatus, body});

/** The return type requires attempts for every operation in openapi.yaml. */
export function listAttempts(
  owner: PopulatedAccount,
  unrelatedAccount: PopulatedAccount,
): Record<OperationId, Attempt[]> {
  const id = randomUUID();
  const today = getToday();
  const {openRing, bracketRing} = owner;
  const athleteId = owner.athlete.id;
  const competitorId = openRing.ids.Ava;
  const ownRing = {
    ringId: unrelatedAccount.openRing.id,
    competitorId: unrelatedAccount.openRing.ids.Priya ?? '',
  };
  const bout = {id, roundNo: 1, redId: bracketRing.ids.Priya, blueId: bracketRing.ids.Zoe};
  const createUploadAttempt = (expectedStatus: number, query: Record<string, string>): Attempt => ({
    expectedStatus,
    query: {
      id,
      athleteId: unrelatedAccount.athlete.id,
      ringId: unrelatedAccount.openRing.id,
      ...query,
    },
    video: readFixture('h264.mp4'),
  });
  const listFileAttempts = (url: 'videoUrl' | 'thumbnailUrl'): Attempt[] => [
    {expectedStatus: 403, query: getUrlQuery(unrelatedAccount.clip[url])},
    {
      expectedStatus: 403,
      query: {...getUrlQuery(owner.clip[url]), viewerId: unrelatedAccount.user.id},
    },
  ];

  return {
    getHealth: [createAttempt(200)],
    requestCode: [createAttempt(204, {email: owner.user.email})],
    verifyCode: [createAttempt(401, {email: owner.user.email, code: 'wrong'})],
    signOut: [{expectedStatus: 204, endsSession: true}],
    getUser: [createAttempt(200)],
    updateUser: [createAttempt(200, {notifyLinks: false}), createAttempt(400, {id: owner.user.id})],
    deleteUser: [{expectedStatus: 204, endsSession: true}],
    createPurchase: [createAttempt(409, {store: 'app_store', receipt: owner.receipt})],

    listRings: [createAttempt(200), {expectedStatus: 200, query: {date: today}}],
    createRing: [
      createAttempt(409, createRingBody({id: openRing.id})),
      createAttempt(403, createRingBody({tournament: openRing.tournament})),
    ],
    getRing: [createAttempt(404)],
    deleteRing: [createAttempt(404)],
    listAuthors: [createAttempt(404)],
    startNextEvent: [createAttempt(404, {eventType: 'weapons_traditional', withdrawnIds: []})],
    joinRing: [createAttempt(404, {joinCode: owner.closedRing.joinCode, role: 'watcher'})],
    setRole: [createAttempt(404, {role: 'watcher'}), createAttempt(404, {role: 'scorer'})],
    leaveRing: [createAttempt(404)],

    addCompetitors: [createAttempt(404, {competitors: [{id, name: 'Lily'}]})],
    removeCompetitor: [createAttempt(404)],
    renameCompetitor: [createAttempt(404, {name: 'Lily'})],
    moveCompetitor: [createAttempt(404, {order: 2})],
    setWithdrawal: [createAttempt(404, {isWithdrawn: true})],
    addEntry: [createAttempt(404, {id, competitorId, round: 0, judgeScores: [1, 1, 1]})],
    retractEntry: [createAttempt(404)],
    addPick: [createAttempt(404, {id, competitorId, round: 1})],
    recordBout: [
      {
        expectedStatus: 404,
        params: {ringId: bracketRing.id},
        body: {...bout, redPoints: 5, bluePoints: 0},
      },
    ],
    retractBout: [{expectedStatus: 404, params: {ringId: bracketRing.id}}],
    resolveConflict: [
      createAttempt(404, {
        competitorId,
        round: 0,
        entryIds: [owner.entryId],
        chosenId: owner.entryId,
      }),
    ],
    closeRing: [createAttempt(404, {})],

    listAthletes: [createAttempt(200)],
    createAthlete: [createAttempt(409, createAthleteBody({id: athleteId}))],
    updateAthlete: [createAttempt(404, {name: 'Lily'})],
    deleteAthlete: [createAttempt(404)],
    getHistory: [{expectedStatus: 404, query: {today}}],
    listRingMarks: [createAttempt(404)],
    setAthleteMark: [
      createAttempt(404, {athleteId: unrelatedAccount.athlete.id}),
      {expectedStatus: 404, params: ownRing, body: {athleteId}},
    ],
    removeAthleteMark: [createAttempt(404)],

    listLinks: [createAttempt(200)],
    createLink: [
      createAttempt(404, {
        email: unrelatedAccount.linkedUser.email,
        relationship: 'parent',
        athleteId,
      }),
    ],
    acceptLink: [
      createAttempt(404, {athleteId: unrelatedAccount.athlete.id}),
      {expectedStatus: 404, params: {linkId: unrelatedAccount.receivedLinkId}, body: {athleteId}},
    ],
    declineLink: [createAttempt(404)],
    removeLink: [createAttempt(404)],

    listNotifications: [createAttempt(200)],
    acknowledgeNotifications: [createAttempt(204, {ids: owner.notificationIds})],

    listOpponents: [createAttempt(200)],
    getOpponent: [createAttempt(404)],
    renameOpponent: [createAttempt(404, {name: 'Lily'})],
    deleteOpponent: [createAttempt(404)],
    mergeOpponent: [
      createAttempt(404, {duplicateId: unrelatedAccount.opponentId}),
      {
        expectedStatus: 404,
        params: {opponentId: unrelatedAccount.opponentId},
        body: {duplicateId: owner.opponentId},
      },
    ],
    listRingOpponents: [createAttempt(404)],
    saveNote: [
      createAttempt(404, {ringId: openRing.id, competitorId, text: 'Replaced'}),
      createAttempt(200, {...ownRing, text: 'Replaced'}),
    ],
    deleteNote: [createAttempt(204)],

    createClip: [
      createUploadAttempt(404, {athleteId}),
      createUploadAttempt(409, {ringId: openRing.id}),
      createUploadAttempt(409, {id: owner.clip.id}),
    ],
    listClips: [createAttempt(404)],
    getClip: [createAttempt(404)],
    getClipUsage: [createAttempt(200)],
    getClipVideo: listFileAttempts('videoUrl'),
    getClipThumbnail: listFileAttempts('thumbnailUrl'),
    deleteClip: [createAttempt(404)],
  };
}
