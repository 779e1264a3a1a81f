import {FakeHttpServer} from '../../test/fakeHttp';
import {FakeSocketServer} from '../../test/fakeSocket';
import {createSocketPushGateway} from './socketPushGateway';

const ACKNOWLEDGEMENT_ROUTE = 'POST /notifications/acknowledgements';
const ANNOUNCEMENT = {type: 'user.updated', topic: 'notifications'};

/** `backlog` holds the server's unacknowledged ids. */
function connectGateway(initialIds) {
  const server = new FakeHttpServer();
  const socketServer = new FakeSocketServer();
  const backlog = new Set(initialIds);
  server.on('GET /notifications', () => ({body: {notifications: [...backlog].map(id => ({id}))}}));
  server.on(ACKNOWLEDGEMENT_ROUTE, ({body}) => {
    body.ids.forEach(id => backlog.delete(id));
    return {status: 204};
  });
  const {pushGateway, openSocket} = createSocketPushGateway(server.http, socketServer.openSocket);
  const deliveredIds = [];
  const unsubscribe = pushGateway.onMessage(async ({id}) => void deliveredIds.push(id));
  openSocket('session-token', {onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn()});
  return {server, socketServer, backlog, deliveredIds, unsubscribe};
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

test('a connection delivers what was missed, in order', async () => {
  const {deliveredIds} = connectGateway(['first', 'second']);

  await flushPromises();

  expect(deliveredIds).toEqual(['first', 'second']);
});

test('delivered messages are acknowledged with the socket’s session', async () => {
  const {server} = connectGateway(['first']);

  await flushPromises();

  expect(server.listRequests(ACKNOWLEDGEMENT_ROUTE)).toMatchObject([
    {body: {ids: ['first']}, headers: {Authorization: 'Bearer session-token'}},
  ]);
});

test('two announcements at once deliver a message once', async () => {
  const {socketServer, backlog, deliveredIds} = connectGateway([]);
  await flushPromises();

  backlog.add('first');
  socketServer.push(ANNOUNCEMENT, ANNOUNCEMENT);
  await flushPromises();

  expect(deliveredIds).toEqual(['first']);
});

test('another topic causes no request', async () => {
  const {server, socketServer} = connectGateway([]);
  await flushPromises();

  socketServer.push({type: 'user.updated', topic: 'rings'});
  await flushPromises();

  expect(server.requests).toHaveLength(1);
});

test('a failed request is repeated', async () => {
  const {server, deliveredIds} = connectGateway([]);
  server.on('GET /notifications', 'timeout');
  await flushPromises();

  server.on('GET /notifications', {body: {notifications: [{id: 'first'}]}});
  await jest.advanceTimersByTimeAsync(15_000);

  expect(deliveredIds).toEqual(['first']);
});

test('a response that arrives after unsubscribing is neither delivered nor acknowledged', async () => {
  const {server, deliveredIds, unsubscribe} = connectGateway([]);
  server.on('GET /notifications', () => {
    unsubscribe();
    return {body: {notifications: [{id: 'first'}]}};
  });

  await flushPromises();

  expect(deliveredIds).toEqual([]);
  expect(server.listRequests(ACKNOWLEDGEMENT_ROUTE)).toEqual([]);
});
