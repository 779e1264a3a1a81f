import {WebSocket} from 'ws';
import {isRefusal} from '@domain';
import {api} from 'data/api';
import type {ResponseBody} from 'data/api/types';
import {submitRingAction} from 'data/redux/ringCommands';
import {selectOwnCommands} from 'data/redux/selectors';
import {ringsSubscribed, ringsUnsubscribed} from 'data/redux/slices/connection';
import type {QueuedCommand, ScorerAction} from 'data/redux/slices/queue';
import {ringRemoved, type RingView} from 'data/redux/slices/rings';
import {createAppStore, type AppStore, type RunningStore} from 'data/redux/store';
import {createServerServices} from 'services/server';
import {createFakePhone, type FakePhone} from '../fakeServices';
import type {LoadBalancer} from './loadBalancer';
import {waitUntil} from './waitUntil';

/** React Native's WebSocket ignores an error that has no listener, whereas ws throws it. */
class AppWebSocket extends WebSocket {
  constructor(url: string, protocols: string[]) {
    super(url, protocols);
    this.on('error', () => undefined);
  }
}

Object.assign(globalThis, {WebSocket: AppWebSocket});

/** The app's store, queue and socket code on in-memory storage, with no screens. */
export class AppClient {
  private phone: FakePhone;
  private runningStore: RunningStore;
  private subscribedRingIds: string[] = [];

  constructor(
    readonly session: ResponseBody<'verifyCode'>,
    readonly loadBalancer: LoadBalancer,
  ) {
    this.phone = createFakePhone(session.user);
    this.runningStore = this.createStore();
  }

  get store(): AppStore {
    return this.runningStore.store;
  }

  listQueuedCommands(): QueuedCommand[] {
    return selectOwnCommands(this.store.getState());
  }

  getConfirmedRing(ringId: string): RingView | undefined {
    return this.store.getState().rings.confirmed[ringId];
  }

  waitUntilSignedIn(): Promise<void> {
    return waitUntil(
      'the client is signed in',
      () => this.store.getState().session.status === 'signedIn',
    );
  }

  /** Subscribes as the ring's screen does, and stores the ring so that a restart finds it. */
  async openRing(ringId: string): Promise<void> {
    this.store.dispatch(ringsUnsubscribed(this.subscribedRingIds));
    // Several full ring caches in one process would spend the run on serialization.
    this.subscribedRingIds.forEach(id => this.store.dispatch(ringRemoved(id)));
    this.subscribedRingIds = [ringId];
    this.store.dispatch(ringsSubscribed(this.subscribedRingIds));
    await this.runningStore.persistor.flush();
  }

  submitAction(ringId: string, action: ScorerAction): QueuedCommand {
    const submission = this.store.dispatch(submitRingAction(ringId, action));
    const command = this.listQueuedCommands().at(-1);
    if (isRefusal(submission) || !command) {
      throw new Error(`${action.type} was not queued: ${JSON.stringify(submission)}`);
    }
    return command;
  }

  /** As when the process is killed: only what storage holds at this instant survives. */
  async restart(): Promise<void> {
    const storedItems = [...this.phone.storedItems];
    this.stop();
    this.phone = createFakePhone(null);
    storedItems.forEach(([key, value]) => this.phone.storedItems.set(key, value));
    this.runningStore = this.createStore();
    await this.waitUntilSignedIn();
    this.store.dispatch(ringsSubscribed(this.subscribedRingIds));
  }

  stop(): void {
    this.runningStore.stop();
    // Clears RTK Query's eviction timers, which would keep Node running.
    this.store.dispatch(api.util.resetApiState());
  }

  private createStore(): RunningStore {
    const {services} = this.phone;
    return createAppStore({
      ...services,
      ...createServerServices(this.loadBalancer.url),
      tokenStorage: {...services.tokenStorage, load: async () => this.session.token},
    });
  }
}
