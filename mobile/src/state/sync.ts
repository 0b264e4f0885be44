import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SenderStatus } from '@/outbox/sender';

import { session } from './session';

export interface SyncState {
  /** The last request got no reply from our server, or the phone has since lost its network. */
  offline: boolean;
  /** The last request was answered. Just after a start, neither this nor `offline` holds. */
  inContact: boolean;
  sending: boolean;
  /** The queue has been held up and has not caught up since. An ordinary save never sets this. */
  behind: boolean;
  lastContactAt: number | null;
  /** A browser has stored a newer release than the one that is running. */
  newRelease: boolean;
}

const initialState: SyncState = {
  offline: false,
  inContact: false,
  sending: false,
  behind: false,
  lastContactAt: null,
  newRelease: false,
};

export const sync = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    contactMade(state, { payload }: PayloadAction<number>) {
      state.offline = false;
      state.inContact = true;
      state.lastContactAt = payload;
    },
    releaseReady(state) {
      state.newRelease = true;
    },
    contactLost(state) {
      state.offline = true;
      state.inContact = false;
    },
    senderChanged(state, { payload }: PayloadAction<SenderStatus>) {
      state.sending = payload === 'sending';
      if (!state.sending) state.behind = payload === 'stalled';
    },
  },
  extraReducers: builder =>
    builder.addCase(session.actions.ended, state => {
      state.sending = false;
      state.behind = false;
    }),
});
