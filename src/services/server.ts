import axios from 'axios';
import type {AppServices} from 'services';
import {createSocketPushGateway} from './socketPushGateway';
import {createSocketOpener} from './webSocket';

const REQUEST_TIMEOUT_MS = 15_000;

export function createServerServices(
  serverUrl: string,
): Pick<AppServices, 'http' | 'openSocket' | 'pushGateway'> {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: {clarifyTimeoutError: true},
  });
  const openSocket = createSocketOpener(serverUrl);
  return {http, ...createSocketPushGateway(http, openSocket)};
}
