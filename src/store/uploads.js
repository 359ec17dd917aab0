import { createSlice } from '@reduxjs/toolkit';

const NONE = { photos: [], outcomes: {} };

// A view of the upload queue, which lives outside the store.
export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: NONE,
  reducers: {
    uploadsChanged: (_, { payload }) => payload,
    uploadsClosed: () => NONE,
  },
});

export const { uploadsChanged, uploadsClosed } = uploadsSlice.actions;
