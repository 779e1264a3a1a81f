import axios from 'axios';
import type {AppServices} from 'services';
import {createSocketPushGateway} from './socketPushGateway';
import type {OpenSocket} from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export function createServerServices(
  serverUrl: string,
): Pick<AppServices, 'http' | 'openSocket' | 'pushGateway'> {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
  const openSocket: OpenSocket = (token, listener) => {
    const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/socket`, [
      'ringtally',
      `bearer.${token}`,
    ]);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = event => listener.onMessage(event.data as string);
    socket.onclose = () => listener.onClose();
    return socket;
  };
  return {http, ...createSocketPushGateway(http, openSocket)};
}
