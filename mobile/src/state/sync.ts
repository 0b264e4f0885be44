import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { session } from './session';

export interface SyncState {
  /** The last request got no reply from our server, or the phone has since lost its network. */
  offline: boolean;
  sending: boolean;
  lastContactAt: number | null;
}

const initialState: SyncState = {
  offline: false,
  sending: false,
  lastContactAt: null,
};

export const sync = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    contactMade(state, { payload }: PayloadAction<number>) {
      state.offline = false;
      state.lastContactAt = payload;
    },
    contactLost(state) {
      state.offline = true;
    },
    sendingChanged(state, { payload }: PayloadAction<boolean>) {
      state.sending = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(session.actions.ended, state => {
      state.sending = false;
    }),
});
