import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { accountSlice } from './account.js';
import { connectionSlice } from './connection.js';
import { uploadsSlice } from './uploads.js';

export const createStore = () =>
  configureStore({
    reducer: combineSlices(accountSlice, connectionSlice, uploadsSlice),
  });
