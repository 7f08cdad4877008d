// Changes what the user said of a stored export: its date, its place in the order, or the answer on its range.
import { judgeInOrder } from '../history/coverage';
import type { JudgedSnapshot } from '../history/types';
import type { Database, Sql } from '../storage/database';
import { compareWithRuns, readLists } from '../storage/record/readRuns';
import { insertLists, removeLists } from '../storage/record/runs';
import { readSnapshots, updateSnapshot } from '../storage/record/snapshots';
import type { Pace } from '../utils/pace';
import { decide, place, withAnswers, type Answers, type Decision, type Placed } from './decision';
import { replay } from './replay';

type Correction = Decision & { ordered: Placed[]; position: number };

/** What the stored exports would be with these answers. With none, it is the snapshot as it stands. */
export function reviewCorrection(
  stored: JudgedSnapshot[],
  snapshot: JudgedSnapshot,
  answers: Answers,
  now: number,
): Correction {
  const others = stored.filter(({ id }) => id !== snapshot.id);
  const keepsItsDate = answers.exportedAt === undefined;
  const chosen = answers.position ?? (keepsItsDate ? snapshot.position : undefined);

  const { ordered, order } = place(others, withAnswers(snapshot, answers, now), chosen);
  const index = ordered.findIndex(({ id }) => id === snapshot.id);
  return { ...decide(judgeInOrder(ordered)[index], order), ordered, position: index + 1 };
}

async function moveLists(sql: Sql, from: number, to: number, count: number, pace: Pace): Promise<void> {
  const lists = await readLists(sql, from, pace.share(0, 0.25));
  await removeLists(sql, from, count, pace.share(0.25, 0.5));

  const comparison = await compareWithRuns(sql, lists, to - 1, pace.share(0.5, 0.75));
  await insertLists(sql, comparison, count - 1, pace.share(0.75, 1));
}

export function correctSnapshot(
  db: Database,
  id: number,
  answers: Answers,
  now: number,
  pace: Pace,
): Promise<void> {
  return db.write(async (sql) => {
    const stored = await readSnapshots(sql);
    const snapshot = stored.find((each) => each.id === id);

    if (!snapshot) {
      return;
    }

    const { ordered, position } = reviewCorrection(stored, snapshot, answers, now);

    if (position !== snapshot.position) {
      await moveLists(sql, snapshot.position, position, stored.length, pace.share(0, 0.3));
    }

    for (const [index, placed] of ordered.entries()) {
      await updateSnapshot(sql, placed, index + 1);
    }

    await replay(sql, pace.share(0.3, 1));
  });
}
