import { readSettings } from '../../src/storage/record/settings';
import { databaseOf } from '../support/history';

async function readStored(stored) {
  const db = await databaseOf();
  await db.write((sql) =>
    sql.run('REPLACE INTO settings (id, value) VALUES (1, ?)', [JSON.stringify(stored)]),
  );
  return db.read(readSettings);
}

test('a setting that was not stored gets its default, and the others stay', async () => {
  expect(await readStored({ language: 'pl', reminderTime: '07:30' })).toEqual({
    language: 'pl',
    reminder: 'off',
    reminderTime: '07:30',
    reminderChosenAt: 0,
    fuWindowDays: 30,
  });
});

test.each([{ fuWindowDays: 0 }, { fuWindowDays: null }, { reminder: 'hourly' }, { reminderTime: '24:00' }])(
  'an invalid setting is refused: %j',
  async (invalid) => {
    await expect(readStored({ language: 'en', ...invalid })).rejects.toThrow(Object.keys(invalid)[0]);
  },
);
