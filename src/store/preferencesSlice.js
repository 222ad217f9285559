import { createSlice } from '@reduxjs/toolkit';

// Values of the device, such as the language. They are stored but never synced.
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    setPreferences: (preferences, { payload }) => ({
      ...preferences,
      ...payload,
    }),
  },
});

export const { setPreferences } = preferencesSlice.actions;

export const preferencesReducer = preferencesSlice.reducer;
