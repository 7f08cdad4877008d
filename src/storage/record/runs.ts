// Edits and reads the record. Nothing here knows of accounts or renames.
import {
  LISTS,
  perList,
  type FollowList,
  type ListName,
  type Pairs,
  type PerList,
} from '../../exports/types';
import type { Delta } from '../../history/types';
import type { Pace } from '../../utils/pace';
import { GIVEN, inCalls, inIdRanges, insertRows, LIST_ID, selectColumns } from '../bulk';
import type { Sql, SqlValue } from '../database';

const noPairs = (): Pairs => ({ names: [], seconds: [] });
const noChange = (): Delta => perList(() => ({ gone: noPairs(), appeared: noPairs() }));

function listedAt(list: ListName, position: number): string {
  return `list = ${LIST_ID[list]} AND begins <= ${position} AND (ends IS NULL OR ends > ${position})`;
}

/** Visits, in batches, the runs that the export at `position` lists. */
function scanListed(
  sql: Sql,
  list: ListName,
  position: number,
  pace: Pace,
  visit: (ids: number[], names: string[], seconds: number[]) => void,
): Promise<void> {
  return inIdRanges(sql, 'runs', pace, async (range) => {
    const source = `runs WHERE ${range} AND ${listedAt(list, position)}`;
    visit(...(await selectColumns<[number[], string[], number[]]>(sql, ['id', 'name', 'since'], source)));
  });
}

export async function readLists(sql: Sql, position: number, pace: Pace): Promise<PerList<FollowList>> {
  const lists = perList((): FollowList => ({ ...noPairs(), indexOf: new Map() }));

  for (const list of LISTS) {
    const { names, seconds, indexOf } = lists[list];
    await scanListed(sql, list, position, pace, (_, batch, batchSeconds) => {
      batch.forEach((name) => indexOf.set(name, names.push(name) - 1));
      seconds.push(...batchSeconds);
    });
  }

  return lists;
}

export async function readSeconds(sql: Sql, position: number, pace: Pace): Promise<PerList<number[]>> {
  const seconds = perList((): number[] => []);

  for (const list of LISTS) {
    await inIdRanges(sql, 'runs', pace, async (range) => {
      const source = `runs WHERE ${range} AND ${listedAt(list, position)}`;
      seconds[list].push(...(await selectColumns<[number[]]>(sql, ['since'], source))[0]);
    });
  }

  return seconds;
}

/** The change that each export makes, by position less one. */
export async function readDeltas(sql: Sql, count: number, pace: Pace): Promise<Delta[]> {
  const deltas = Array.from({ length: count }, noChange);
  type Columns = [number[], string[], number[], number[], (number | null)[]];
  await inIdRanges(sql, 'runs', pace, async (range) => {
    const columns = ['list', 'name', 'since', 'begins', 'ends'];
    const [lists, names, seconds, begins, ends] = await selectColumns<Columns>(
      sql,
      columns,
      `runs WHERE ${range}`,
    );

    for (let i = 0; i < names.length; i++) {
      const list = LISTS[lists[i]];
      const { appeared } = deltas[begins[i] - 1][list];
      appeared.names.push(names[i]);
      appeared.seconds.push(seconds[i]);
      const end = ends[i];

      if (end === null) {
        continue;
      }

      const { gone } = deltas[end - 1][list];
      gone.names.push(names[i]);
      gone.seconds.push(seconds[i]);
    }
  });
  return deltas;
}

async function shiftFrom(sql: Sql, position: number, by: 1 | -1, pace: Pace): Promise<void> {
  await inIdRanges(sql, 'runs', pace, (range) =>
    sql.exec(`
      UPDATE runs SET begins = begins + ${by} * (begins >= ${position}), ends = ends + ${by} * (ends >= ${position})
      WHERE ${range} AND (begins >= ${position} OR ends >= ${position})`),
  );
}

/** Drops the runs that cover no export, and joins those that meet at `position`. */
async function mendAt(sql: Sql, position: number, pace: Pace): Promise<void> {
  await sql.exec(
    `CREATE TEMP TABLE later (list, name, since, id, ends, PRIMARY KEY (list, name, since)) WITHOUT ROWID`,
  );
  await inIdRanges(sql, 'runs', pace, (range) =>
    sql.exec(`
      DELETE FROM runs WHERE ${range} AND begins = ends;
      INSERT INTO later SELECT list, name, since, id, ends FROM runs WHERE ${range} AND begins = ${position}`),
  );
  await inIdRanges(sql, 'runs', pace, (range) => {
    const twin = 'later l WHERE (l.list, l.name, l.since) = (+runs.list, +runs.name, +runs.since)';
    const meets = `${range} AND ends = ${position} AND EXISTS (SELECT 1 FROM ${twin})`;
    return sql.exec(`
      DELETE FROM runs WHERE id IN (SELECT (SELECT l.id FROM ${twin}) FROM runs WHERE ${meets});
      UPDATE runs SET ends = (SELECT l.ends FROM ${twin}) WHERE ${meets}`);
  });
  await sql.exec('DROP TABLE later');
}

async function diff(
  sql: Sql,
  list: ListName,
  current: FollowList,
  position: number,
  pace: Pace,
): Promise<Delta[ListName] & { goneIds: number[] }> {
  const change = { gone: noPairs(), appeared: noPairs(), goneIds: [] as number[] };

  if (position === 1) {
    return { ...change, appeared: current };
  }

  const kept = new Uint8Array(current.names.length);
  await scanListed(sql, list, position - 1, pace, (ids, names, seconds) => {
    for (let i = 0; i < ids.length; i++) {
      const index = current.indexOf.get(names[i]);

      if (index !== undefined && current.seconds[index] === seconds[i]) {
        kept[index] = 1;
      } else {
        change.goneIds.push(ids[i]);
        change.gone.names.push(names[i]);
        change.gone.seconds.push(seconds[i]);
      }
    }
  });
  await inCalls(kept.length, pace, (from, to) => {
    for (let i = from; i < to; i++) {
      if (kept[i]) {
        continue;
      }

      change.appeared.names.push(current.names[i]);
      change.appeared.seconds.push(current.seconds[i]);
    }
  });
  return change;
}

/** Records an export at `position`, where `count` are stored, and returns its change from the one before. */
export async function insertLists(
  sql: Sql,
  lists: PerList<FollowList>,
  position: number,
  count: number,
  pace: Pace,
): Promise<Delta> {
  const next = position <= count ? position + 1 : null;

  // The shift leaves a copy of the previous export at `position`, which the diff then corrects.
  if (next) {
    await shiftFrom(sql, position, 1, pace.share(0, 0));
  }

  const delta = noChange();

  for (const list of LISTS) {
    const { gone, appeared, goneIds } = await diff(sql, list, lists[list], position, pace.share(0, 0.4));
    delta[list] = { gone, appeared };
    await inCalls(goneIds.length, pace.share(0.4, 0.5), async (from, to) => {
      const chosen = `id ${GIVEN}`;
      const ids = [JSON.stringify(goneIds.slice(from, to))];

      if (next) {
        const rest = `SELECT list, name, since, ${next}, ends FROM runs WHERE ${chosen}`;
        await sql.run(`INSERT INTO runs (list, name, since, begins, ends) ${rest}`, ids);
      }

      await sql.run(`UPDATE runs SET ends = ${position} WHERE ${chosen}`, ids);
    });
    await inCalls(appeared.names.length, pace.share(0.5, 1), (from, to) => {
      const rows: SqlValue[][] = [];

      for (let i = from; i < to; i++) {
        rows.push([appeared.names[i], appeared.seconds[i]]);
      }

      const columns = {
        list: LIST_ID[list],
        name: '$0',
        since: '$1',
        begins: position,
        ends: next ?? 'NULL',
      };
      return insertRows(sql, 'runs', columns, rows);
    });
  }

  if (next) {
    await mendAt(sql, next, pace.share(1, 1));
  }

  return delta;
}

/** Takes the export at `position` out of the `count` that are stored. */
export async function removeLists(sql: Sql, position: number, count: number, pace: Pace): Promise<void> {
  if (position < count) {
    await shiftFrom(sql, position + 1, -1, pace.share(0, 0.5));
    return mendAt(sql, position, pace.share(0.5, 1));
  }

  await inIdRanges(sql, 'runs', pace, (range) =>
    sql.exec(`
      DELETE FROM runs WHERE ${range} AND begins = ${position};
      UPDATE runs SET ends = NULL WHERE ${range} AND ends = ${position}`),
  );
}
