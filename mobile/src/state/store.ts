import { configureStore, type Store, Tuple } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { session, type SessionState } from './session';
import { sync, type SyncState } from './sync';

export interface AppState {
  session: SessionState;
  sync: SyncState;
}

export type AppStore = Store<AppState>;

/** Holds only what is neither server data nor a stored row. */
export function createStore(lastContactAt: number | null): AppStore {
  return configureStore({
    reducer: { session: session.reducer, sync: sync.reducer },
    middleware: () => new Tuple(),
    preloadedState: {
      session: session.getInitialState(),
      sync: { ...sync.getInitialState(), lastContactAt },
    },
  });
}

export const useAppState = useSelector.withTypes<AppState>();
