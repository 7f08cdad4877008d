import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PeriodUnit } from '../history/periods';
import { phoneLanguage } from '../i18n';
import { defaultSettings, type Settings } from '../settings/settings';
import type { ListTab } from '../storage/queries/overview';
import type { ChartRange } from '../storage/queries/timeSeries';

type Ui = {
  listTab: ListTab;
  trendUnit: PeriodUnit;
  chartRange: ChartRange;
  /** How often a tab was told to start afresh: at its top, and with no search. */
  visits: Record<'home' | 'lists', number>;
  reminderDenied: boolean;
  settingsUnsaved: boolean;
};

const INITIAL_UI: Ui = {
  listTab: 'notFollowingBack',
  trendUnit: 'week',
  chartRange: 'tracked',
  visits: { home: 0, lists: 0 },
  reminderDenied: false,
  settingsUnsaved: false,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: () => defaultSettings(phoneLanguage()),
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({ ...state, ...payload }),
  },
});

export const uiSlice = createSlice({
  name: 'ui',
  initialState: INITIAL_UI,
  reducers: {
    uiChanged: (state, { payload }: PayloadAction<Partial<Ui>>) => ({ ...state, ...payload }),
    startedAfresh(state, { payload }: PayloadAction<keyof Ui['visits']>) {
      state.visits[payload]++;
    },
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { uiChanged, startedAfresh } = uiSlice.actions;

export type AppState = { settings: Settings; ui: Ui };
