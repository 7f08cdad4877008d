// Reads what the exports listed. Nothing here knows of accounts or renames.
import {
  emptyList,
  LISTS,
  noPairs,
  perList,
  type FollowList,
  type ListName,
  type PerList,
} from '../../exports/types';
import { ListComparison } from '../../history/delta';
import { extremesOf, OUTLINE_SIZE } from '../../history/outline';
import type { Delta, Extremes, Outline, Snapshot } from '../../history/types';
import type { Pace } from '../../utils/pace';
import { inIdRanges, LIST_ID, selectColumns } from '../bulk';
import type { Sql } from '../database';

/** The change from the export at `position` to some lists, with the ids of the runs that they drop. */
export type RunsComparison = { position: number; delta: Delta; droppedIds: PerList<number[]> };

type Batch = { ids: number[]; names: string[]; seconds: number[] };

function listedAt(list: ListName, position: number): string {
  const hasNotEnded = `(end_position IS NULL OR end_position > ${position})`;
  return `list = ${LIST_ID[list]} AND first_position <= ${position} AND ${hasNotEnded}`;
}

/** Visits, in batches, the runs that the export at `position` lists. */
function scanListed(
  sql: Sql,
  list: ListName,
  position: number,
  pace: Pace,
  visit: (batch: Batch) => void,
): Promise<void> {
  return inIdRanges(sql, 'runs', pace, async (range) => {
    const source = `runs WHERE ${range} AND ${listedAt(list, position)}`;
    visit(await selectColumns<Batch>(sql, { ids: 'id', names: 'name', seconds: 'since' }, source));
  });
}

export async function readLists(sql: Sql, position: number, pace: Pace): Promise<PerList<FollowList>> {
  const lists = perList(emptyList);

  for (const list of LISTS) {
    const { names, seconds, indexOf } = lists[list];

    await scanListed(sql, list, position, pace, (batch) => {
      batch.names.forEach((name) => indexOf.set(name, names.push(name) - 1));
      seconds.push(...batch.seconds);
    });
  }

  return lists;
}

/** Position 0 is the time before the first export. */
export async function compareWithRuns(
  sql: Sql,
  lists: PerList<FollowList>,
  position: number,
  pace: Pace,
): Promise<RunsComparison> {
  const delta: Delta = perList((list) => ({ dropped: noPairs(), added: lists[list] }));
  const droppedIds = perList((): number[] => []);

  for (const list of position > 0 ? LISTS : []) {
    const comparison = new ListComparison(lists[list]);

    await scanListed(sql, list, position, pace, (batch) => {
      droppedIds[list].push(...comparison.see(batch).map((index) => batch.ids[index]));
    });

    delta[list] = await comparison.finish(pace.share(1, 1));
  }

  return { position, delta, droppedIds };
}

/** The change that each of the `count` stored exports makes, oldest first, without the runs that are accounts already. */
export async function readDeltas(sql: Sql, count: number, pace: Pace): Promise<Delta[]> {
  type Runs = {
    lists: number[];
    names: string[];
    seconds: number[];
    firsts: number[];
    ends: (number | null)[];
  };
  const columns = {
    lists: 'list',
    names: 'name',
    seconds: 'since',
    firsts: 'first_position',
    ends: 'end_position',
  };
  const deltas = Array.from({ length: count }, () =>
    perList(() => ({ dropped: noPairs(), added: noPairs() })),
  );

  await inIdRanges(sql, 'runs', pace, async (range) => {
    const { lists, names, seconds, firsts, ends } = await selectColumns<Runs>(
      sql,
      columns,
      `runs WHERE ${range} AND id NOT IN (SELECT id FROM accounts)`,
    );

    for (let i = 0; i < names.length; i++) {
      const list = LISTS[lists[i]];
      const end = ends[i];
      const { added } = deltas[firsts[i] - 1][list];
      added.names.push(names[i]);
      added.seconds.push(seconds[i]);

      if (end !== null) {
        const { dropped } = deltas[end - 1][list];
        dropped.names.push(names[i]);
        dropped.seconds.push(seconds[i]);
      }
    }
  });

  return deltas;
}

async function readExtremes(sql: Sql, snapshot: Snapshot, list: ListName): Promise<Extremes> {
  const { oldest, newest } = snapshot[list];

  async function readEnd(direction: 'ASC' | 'DESC'): Promise<Extremes> {
    const source = `(SELECT since FROM by_second WHERE ${listedAt(list, snapshot.position)}
      AND since BETWEEN ? AND ? ORDER BY since ${direction} LIMIT ${OUTLINE_SIZE})`;
    const { seconds } = await selectColumns<{ seconds: number[] }>(sql, { seconds: 'since' }, source, [
      oldest,
      newest,
    ]);
    return extremesOf(seconds);
  }

  return { oldest: (await readEnd('ASC')).oldest, newest: (await readEnd('DESC')).newest };
}

/** The outlines of stored exports, which are otherwise taken from the lists as they are imported. */
export async function readOutlines(sql: Sql, snapshots: Snapshot[], pace: Pace): Promise<Outline[]> {
  const outlines: Outline[] = [];

  await sql.exec(`CREATE TEMP TABLE by_second (
    list, since, id, first_position, end_position, PRIMARY KEY (list, since, id)) WITHOUT ROWID`);
  await inIdRanges(sql, 'runs', pace, (range) =>
    sql.exec(
      `INSERT INTO by_second SELECT list, since, id, first_position, end_position FROM runs WHERE ${range}`,
    ),
  );

  for (const snapshot of snapshots) {
    outlines.push({
      followers: await readExtremes(sql, snapshot, 'followers'),
      following: await readExtremes(sql, snapshot, 'following'),
    });
    await pace.rest();
  }

  await sql.exec('DROP TABLE by_second');
  return outlines;
}
