import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: { connectionChanged: (_, { payload }) => ({ online: payload }) },
});

export const { connectionChanged } = connectionSlice.actions;
