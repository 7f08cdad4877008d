import type { Delta } from '../history/types';
import { lastIdIn, countWrites } from '../storage/bulk';
import type { Database, Sql } from '../storage/database';
import { dropUnexplaining, insertOwnActions } from '../storage/record/ownActions';
import { compareWithRuns } from '../storage/record/readRuns';
import { insertLists } from '../storage/record/runs';
import { insertSnapshot, updateSnapshot, writeOutline } from '../storage/record/snapshots';
import type { Pace } from '../utils/pace';
import type { Answers, Placed } from './decision';
import { inspect, type Inspected, type Inspection } from './inspect';
import { advance, replay } from './replay';
import { review, type Review } from './review';

type Addition = { inspected: Inspected; placed: Placed; position: number };

/** Adds an export to the `count` in the record, and returns its change from the one before. */
async function record(
  sql: Sql,
  { inspected, placed, position }: Addition,
  count: number,
  pace: Pace,
): Promise<Delta> {
  const { checked, outline } = inspected;

  const comparison =
    inspected.comparison?.position === position - 1
      ? inspected.comparison
      : await compareWithRuns(sql, checked.lists, position - 1, pace.share(0, 0.3));

  await insertLists(sql, comparison, count, pace.share(0.3, 1));
  await insertSnapshot(sql, { ...placed, facts: checked.facts }, position);
  await writeOutline(sql, placed.id, outline);
  await insertOwnActions(sql, placed.id, checked.sideLists, pace.share(1, 1));
  return comparison.delta;
}

/** In the order in which they will stand. */
function additionsOf({ exports }: Inspection, { decisions, ordered }: Review): Addition[] {
  const additions = ordered.flatMap((placed, index) => {
    const inspected = exports[decisions.findIndex(({ judged }) => judged.id === placed.id)];
    return inspected ? [{ inspected, placed, position: index + 1 }] : [];
  });

  // A comparison with the record holds only until the record changes.
  return additions.map((addition, i) =>
    i === 0 ? addition : { ...addition, inspected: { ...addition.inspected, comparison: undefined } },
  );
}

async function carryOut(sql: Sql, inspection: Inspection, reviewed: Review, pace: Pace): Promise<void> {
  const { stored } = inspection;
  const additions = additionsOf(inspection, reviewed);
  const lastActionId = await lastIdIn(sql, 'own_actions');
  const deltas: Delta[] = [];

  for (const [i, addition] of additions.entries()) {
    const share = pace.share(0, 0.25).share(i / additions.length, (i + 1) / additions.length);
    deltas.push(await record(sql, addition, stored.length + i, share));
  }

  const storedAreUntouched = stored.every(
    ({ id, exportedAt }, i) => reviewed.ordered[i].id === id && reviewed.ordered[i].exportedAt === exportedAt,
  );

  for (const [index, placed] of storedAreUntouched ? [] : reviewed.ordered.entries()) {
    await updateSnapshot(sql, placed, index + 1);
  }

  await dropUnexplaining(sql, lastActionId);

  if (stored.length > 0 && storedAreUntouched && deltas.length === 1) {
    await advance(sql, deltas[0], pace.share(0.25, 1));
  } else if (deltas.length > 0) {
    await replay(sql, pace.share(0.25, 1));
  }
}

/** Stores the exports of a pick that nothing blocks, in one transaction, and returns what was decided. */
export function savePick(
  db: Database,
  inspection: Inspection,
  answers: Answers[],
  now: number,
  pace: Pace,
): Promise<Review> {
  return db.write(async (sql) => {
    const isCurrent = inspection.writes === (await countWrites(sql));
    const exports = inspection.exports.map(({ checked }) => checked);
    const current = isCurrent ? inspection : await inspect(sql, exports, pace.share(0, 0));

    const reviewed = review(current, answers, now);
    await carryOut(sql, current, reviewed, pace);
    return reviewed;
  });
}
