import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnitSystem } from '@swardline/core';

export interface Settings {
  unitSystem: UnitSystem;
  isBackgroundGpsEnabled: boolean;
  isImageryEnabled: boolean;
}

const initialState: Settings = {
  unitSystem: 'imperial',
  isBackgroundGpsEnabled: false,
  isImageryEnabled: true,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged(state, action: PayloadAction<Partial<Settings>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
