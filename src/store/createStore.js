import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { accountSlice } from './account.js';
import { connectionSlice } from './connection.js';

export const createStore = () =>
  configureStore({ reducer: combineSlices(accountSlice, connectionSlice) });
