import { createSlice } from '@reduxjs/toolkit';

/** Preferences of the device. They outlast a session. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {
    /** @type {'system' | 'light' | 'dark'} */
    theme: 'system',
  },
  reducers: {
    setThemePreference(state, { payload }) {
      state.theme = payload;
    },
  },
});

export const { setThemePreference } = preferencesSlice.actions;
export const selectThemePreference = (state) => state.preferences.theme;
