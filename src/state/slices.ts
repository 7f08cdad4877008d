import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PeriodUnit } from '../history/periods';
import { phoneLanguage } from '../i18n';
import { defaultSettings, type Settings } from '../settings/settings';

export const LIST_TABS = ['notFollowingBack', 'youStillFollow', 'followUnfollow', 'ignored'] as const;
type ListTab = (typeof LIST_TABS)[number];

export const CHART_RANGES = { month: 30, quarter: 91, year: 365, all: Infinity } as const;
export type ChartRange = keyof typeof CHART_RANGES;

type Ui = {
  listTab: ListTab;
  trendUnit: PeriodUnit;
  chartRange: ChartRange;
  reminderDenied: boolean;
  settingsUnsaved: boolean;
};

const INITIAL_UI: Ui = {
  listTab: 'notFollowingBack',
  trendUnit: 'week',
  chartRange: 'all',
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
  reducers: { uiChanged: (state, { payload }: PayloadAction<Partial<Ui>>) => ({ ...state, ...payload }) },
});

export const { settingsChanged } = settingsSlice.actions;
export const { uiChanged } = uiSlice.actions;

export type AppState = { settings: Settings; ui: Ui };
