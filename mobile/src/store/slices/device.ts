import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    /** Differs for each user of a phone, because they do not see each other's unsent edits. */
    deviceId: '',
    /** The server's clock minus the device's clock. */
    clockOffsetMs: 0,
  },
  reducers: {
    deviceIdAssigned(state, action: PayloadAction<string>) {
      state.deviceId = action.payload;
    },
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.clockOffsetMs = action.payload;
    },
  },
});

export const { clockOffsetMeasured, deviceIdAssigned } = deviceSlice.actions;
