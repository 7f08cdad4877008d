import { combineReducers, configureStore, createSelector, type Reducer, type Store } from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  PERSIST,
  REGISTER,
  REHYDRATE,
  type PersistConfig,
} from 'redux-persist';

import type { Settings } from '../settings/settings';
import type { Database } from '../storage/database';
import { readSettings, writeSettings } from '../storage/record/settings';
import { sampleWindowSlice } from './sampleWindow';
import { settingsSlice, uiChanged, uiSlice, type AppState } from './slices';

/** `ownSettings` are what is stored and backed up. Screens read `settings`, in which the sample can differ. */
type Slices = { ownSettings: Settings; sampleWindow: number | null; ui: AppState['ui'] };

export const selectOwnSettings = (slices: Slices): Settings => slices.ownSettings;

const selectShownSettings = createSelector(
  [selectOwnSettings, (slices: Slices) => slices.sampleWindow],
  (own, sampleWindow): Settings => ({ ...own, fuWindowDays: sampleWindow ?? own.fuWindowDays }),
);

function withShownSettings<State extends Slices>(reduceSlices: Reducer<State>): Reducer<State & AppState> {
  return (state, action) => {
    const slices = reduceSlices(state, action);
    return { ...slices, settings: selectShownSettings(slices) };
  };
}

/** Resolves once the stored settings are in the store. Their one copy is the row in SQLite. */
export async function createStore(db: Database): Promise<Store<AppState>> {
  // redux-persist takes a failed read for "nothing stored", and would overwrite the row with defaults.
  const stored = await db.read(readSettings);

  const config: PersistConfig<Settings> & { deserialize: boolean } = {
    key: 'settings',
    serialize: false,
    deserialize: false,
    timeout: 0,
    storage: {
      getItem: async () => stored,
      setItem: (_key: string, settings: Settings) => db.write((sql) => writeSettings(sql, settings)),
      removeItem: () => db.write((sql) => sql.exec('DELETE FROM settings')),
    },
    writeFailHandler: () => store.dispatch(uiChanged({ settingsUnsaved: true })),
  };
  const slices = combineReducers({
    ownSettings: persistReducer(config, settingsSlice.reducer),
    sampleWindow: sampleWindowSlice.reducer,
    ui: uiSlice.reducer,
    // Holds the place of what `withShownSettings` puts there.
    settings: (shown: Settings | null = null) => shown,
  });
  const store = configureStore({
    reducer: withShownSettings(slices),
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [PERSIST, REGISTER, REHYDRATE] } }),
    devTools: false,
  });

  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}
