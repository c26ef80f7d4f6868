import {configureStore} from '@reduxjs/toolkit';
import {createListeners} from './listeners';
import {Persistor} from './persistence/Persistor';
import {rootReducer} from './rootReducer';
import {updateToday} from './thunks/clock';

export function createStore(services) {
  // What the thunks of one store share, and that is not serializable state.
  const runtime = {
    persistor: null,
    pendingTasks: new Map(),
    pendingScan: null,
    entitlementRevision: 0,
    cleanupCallbacks: [],
  };

  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services, runtime}},
        // Both checks walk the whole state on every action, which is too slow
        // with a full history. The persistence tests cover the same faults.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListeners(services).middleware),
  });

  runtime.persistor = new Persistor(store, services.storage);
  store.dispatch(updateToday());
  return store;
}
