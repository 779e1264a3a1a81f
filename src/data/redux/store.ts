import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistStore, type Persistor} from 'redux-persist';
import createSagaMiddleware, {type Task} from 'redux-saga';
import {takeEvery} from 'typed-redux-saga';
import {api} from 'data/api';
import type {AppServices} from 'services';
import {createRootReducer, type RootState} from './reducer';
import {retryFailedWrites} from './retryFailedWrites';
import {runApp} from './sagas';
import {appBackgrounded} from './slices/connection';
import {writeFailed, writeRecovered} from './slices/failures';

export type {RootState};
export type AppDispatch = ThunkDispatch<RootState, AppServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {dispatch: AppDispatch};

export interface RunningStore {
  store: AppStore;
  persistor: Persistor;
  /** Ends the sagas and closes the socket. */
  stop(): void;
}

export function createAppStore(services: AppServices): RunningStore {
  const {crashReporter} = services;
  const sagaMiddleware = createSagaMiddleware({
    onError: error => crashReporter.recordError(error, 'saga'),
  });
  const storage = retryFailedWrites(services.storage, {
    onFailure(key, error) {
      crashReporter.recordError(error, 'storage');
      store.dispatch(writeFailed(key));
    },
    onRecovery(key) {
      store.dispatch(writeRecovered(key));
    },
  });
  const store = configureStore({
    reducer: createRootReducer(storage),
    // The two development checks walk every cached ring on every action.
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, sagaMiddleware),
  });
  let appTask: Task | undefined;
  const persistor = persistStore(store, null, () => {
    appTask = sagaMiddleware.run(function* () {
      // Timers stop in the background, and a delayed write would be lost if the app were then killed.
      yield* takeEvery(appBackgrounded, () => persistor.flush());
      yield* runApp(services, store.dispatch);
    });
  });
  return {store, persistor, stop: () => appTask?.cancel()};
}
