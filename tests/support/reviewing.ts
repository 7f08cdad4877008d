// The steps of the Import screen, one by one.
import { inspect } from '../../src/importing/inspect';
import { review } from '../../src/importing/review';
import { savePick } from '../../src/importing/save';
import { createPace } from '../../src/utils/pace';
import { NOW, readAll } from './history';

export async function inspectPick(db, pick, pace = createPace()) {
  const exports = (await readAll(pick)).flatMap(({ checked }) => checked ?? []);
  return db.read((sql) => inspect(sql, exports, pace));
}

export const reviewPick = async (db, pick, answers = []) => review(await inspectPick(db, pick), answers, NOW);

export const save = (db, inspection, answers = [], pace = createPace()) =>
  savePick(db, inspection, answers, NOW, pace);
