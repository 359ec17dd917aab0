import { createSlice } from '@reduxjs/toolkit';

// `user` is undefined until the phone knows, and null when signed out.
// `standing` is `{ person, organisation }`, or null until it has been read.
export const accountSlice = createSlice({
  name: 'account',
  initialState: { user: undefined, standing: null },
  reducers: { accountChanged: (_, { payload }) => payload },
});

export const { accountChanged } = accountSlice.actions;
