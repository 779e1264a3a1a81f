import {
  call,
  cancel,
  delay,
  fork,
  put,
  select,
  take,
  takeEvery,
  takeMaybe,
  type SagaGenerator,
} from 'typed-redux-saga';
import type {Action} from '@reduxjs/toolkit';
import {END} from 'redux-saga';
import {api} from 'data/api';
import type {Schemas} from 'data/api/types';
import {receiveRingEvents} from '../ringEvents';
import {selectSocketRingIds} from '../selectors';
import {
  boutPointsChanged,
  boutPointsReceived,
  socketOpened,
  userDataChanged,
} from '../slices/connection';
import {ringRemoved, ringResynchronized, snapshotReceived} from '../slices/rings';
import type {AppDispatch, RootState} from '../store';
import type {SocketConnection} from './socketTransport';

function* joinRing({send}: SocketConnection, ringId: string): SagaGenerator<void> {
  const lastSequenceNumber = yield* select(
    (state: RootState) => state.rings.confirmed[ringId]?.sequenceNumber,
  );
  send({type: 'ring.join', ringId, lastSequenceNumber});
}

/** A late frame can ask for this after the ring was left, and nothing would leave it again. */
function* rejoinRing(connection: SocketConnection, ringId: string): SagaGenerator<void> {
  if ((yield* select(selectSocketRingIds)).includes(ringId)) {
    yield* joinRing(connection, ringId);
  }
}

/** Keeps the joined rings equal to those that screens show. */
function* synchronizeSubscriptions(connection: SocketConnection): SagaGenerator<void> {
  let joinedIds: string[] = [];
  while (true) {
    const ringIds = yield* select(selectSocketRingIds);
    if (ringIds === joinedIds) {
      yield* take('*');
      // A screen whose list of rings changes unsubscribes and subscribes again in one render.
      if (joinedIds !== (yield* select(selectSocketRingIds))) {
        yield* delay(0);
      }
      continue;
    }
    joinedIds
      .filter(id => !ringIds.includes(id))
      .forEach(ringId => connection.send({type: 'ring.leave', ringId}));
    for (const ringId of ringIds.filter(id => !joinedIds.includes(id))) {
      yield* joinRing(connection, ringId);
    }
    joinedIds = ringIds;
  }
}

function* sendWhileOpen(connection: SocketConnection): SagaGenerator<void> {
  yield* takeEvery(boutPointsChanged, ({payload}) =>
    connection.send({type: 'bout.points', ...payload}),
  );
  // The server has ended this subscription. A later snapshot, as after a join by code, shows that access is back.
  yield* takeEvery(ringRemoved, function* ({payload: ringId}) {
    yield* take(
      (action: Action) => snapshotReceived.match(action) && action.payload.ring.id === ringId,
    );
    yield* rejoinRing(connection, ringId);
  });
  yield* call(synchronizeSubscriptions, connection);
}

function* handleMessage(
  connection: SocketConnection,
  dispatch: AppDispatch,
  message: Schemas['ServerMessage'],
): SagaGenerator<void> {
  switch (message.type) {
    case 'ring.events':
      if (!dispatch(receiveRingEvents(message.ringId, message.events))) {
        yield* rejoinRing(connection, message.ringId);
      }
      break;
    case 'ring.snapshot':
      yield* put(ringResynchronized(message.snapshot));
      break;
    case 'bout.points':
      yield* put(boutPointsReceived({...message, receivedAtMs: Date.now()}));
      break;
    case 'user.updated':
      yield* put(userDataChanged(message.topic));
      break;
    case 'error':
      if (message.code === 'ring_not_found' && message.ringId) {
        yield* put(ringRemoved(message.ringId));
        yield* put(userDataChanged('rings'));
      }
      break;
  }
}

/** Handles one connection until it ends. Returns whether it had opened. */
export function* exchangeMessages(
  connection: SocketConnection,
  dispatch: AppDispatch,
): SagaGenerator<boolean> {
  let sendingTask;
  try {
    while (true) {
      const message = yield* takeMaybe(connection.messages);
      if ((message as unknown) === END) {
        break;
      }
      if (message.type === 'open') {
        yield* put(socketOpened());
        yield* put(api.internalActions.onOnline());
        sendingTask = yield* fork(sendWhileOpen, connection);
      } else {
        yield* handleMessage(connection, dispatch, message);
      }
    }
  } finally {
    connection.messages.close();
  }
  if (sendingTask) {
    yield* cancel(sendingTask);
  }
  return sendingTask !== undefined;
}
