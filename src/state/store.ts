import { configureStore, type Store } from '@reduxjs/toolkit';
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
import { settingsSlice, uiChanged, uiSlice, type AppState } from './slices';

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
  const reducer = { settings: persistReducer(config, settingsSlice.reducer), ui: uiSlice.reducer };
  const store = configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [PERSIST, REGISTER, REHYDRATE] } }),
    devTools: false,
  });
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  return store;
}
