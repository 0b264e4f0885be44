import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '@outlet-link/domain';

export interface SessionState {
  /** Not `active` while the server says that the account is disabled or has no role. */
  profile: Profile | null;
  /** The server, not the user, ended the last sign-in. */
  expired: boolean;
  /** Rises with each new access token, so that pictures which were refused load again. */
  tokenCount: number;
}

const initialState: SessionState = {
  profile: null,
  expired: false,
  tokenCount: 0,
};

export const session = createSlice({
  name: 'session',
  initialState,
  reducers: {
    profileKnown(state, { payload }: PayloadAction<Profile>) {
      state.profile = payload;
      state.expired = false;
    },
    tokensRenewed(state) {
      state.tokenCount += 1;
    },
    ended(state, { payload }: PayloadAction<{ expired: boolean }>) {
      state.profile = null;
      state.expired = payload.expired;
    },
  },
});
