// Edits the runs. Afterwards they are as if the stored exports had been imported in date order.
import { LISTS } from '../../exports/types';
import type { Pace } from '../../utils/pace';
import { GIVEN, inCalls, inIdRanges, insertRows, LIST_ID } from '../bulk';
import type { Sql, SqlValue } from '../database';
import type { RunsComparison } from './readRuns';

async function shiftFrom(sql: Sql, position: number, by: 1 | -1, pace: Pace): Promise<void> {
  await inIdRanges(sql, 'runs', pace, (range) =>
    sql.exec(`
      UPDATE runs SET
        first_position = first_position + ${by} * (first_position >= ${position}),
        end_position = end_position + ${by} * (end_position >= ${position})
      WHERE ${range} AND (first_position >= ${position} OR end_position >= ${position})`),
  );
}

/** Drops the runs that cover no export, and joins those that meet at `position`. */
async function mendAt(sql: Sql, position: number, pace: Pace): Promise<void> {
  await sql.exec(
    'CREATE TEMP TABLE later (list, name, since, id, end_position, PRIMARY KEY (list, name, since)) WITHOUT ROWID',
  );

  await inIdRanges(sql, 'runs', pace, (range) =>
    sql.exec(`
      DELETE FROM runs WHERE ${range} AND first_position = end_position;
      INSERT INTO later SELECT list, name, since, id, end_position FROM runs
      WHERE ${range} AND first_position = ${position}`),
  );

  // Each + strips the column's type, without which SQLite will not use the key of the untyped table.
  const twin = 'later l WHERE (l.list, l.name, l.since) = (+runs.list, +runs.name, +runs.since)';

  await inIdRanges(sql, 'runs', pace, (range) => {
    const meets = `${range} AND end_position = ${position} AND EXISTS (SELECT 1 FROM ${twin})`;
    return sql.exec(`
      DELETE FROM runs WHERE id IN (SELECT (SELECT l.id FROM ${twin}) FROM runs WHERE ${meets});
      UPDATE runs SET end_position = (SELECT l.end_position FROM ${twin}) WHERE ${meets}`);
  });

  await sql.exec('DROP TABLE later');
}

/** Ends the runs at `position`. If an export follows, they go on from there as new runs. */
async function interrupt(sql: Sql, ids: number[], position: number, next: number | null): Promise<void> {
  const given = [JSON.stringify(ids)];

  if (next) {
    await sql.run(
      `INSERT INTO runs (list, name, since, first_position, end_position)
       SELECT list, name, since, ${next}, end_position FROM runs WHERE id ${GIVEN}`,
      given,
    );
  }

  await sql.run(`UPDATE runs SET end_position = ${position} WHERE id ${GIVEN}`, given);
}

/** Records an export right after the one that it was compared with, where `count` are stored. */
export async function insertLists(
  sql: Sql,
  comparison: RunsComparison,
  count: number,
  pace: Pace,
): Promise<void> {
  const position = comparison.position + 1;
  const next = position <= count ? position + 1 : null;

  // The shift leaves a copy of the previous export at `position`, which the delta then corrects.
  if (next) {
    await shiftFrom(sql, position, 1, pace.share(0, 0));
  }

  for (const list of LISTS) {
    const ids = comparison.droppedIds[list];
    const { names, seconds } = comparison.delta[list].added;
    const columns = {
      list: LIST_ID[list],
      name: '$0',
      since: '$1',
      first_position: position,
      end_position: next ?? 'NULL',
    };

    await inCalls(ids.length, pace.share(0, 0.2), (from, to) =>
      interrupt(sql, ids.slice(from, to), position, next),
    );

    await inCalls(names.length, pace.share(0.2, 1), (from, to) => {
      const rows: SqlValue[][] = [];

      for (let i = from; i < to; i++) {
        rows.push([names[i], seconds[i]]);
      }

      return insertRows(sql, 'runs', columns, rows);
    });
  }

  if (next) {
    await mendAt(sql, next, pace.share(1, 1));
  }
}

/** Takes the export at `position` out of the `count` that are stored. */
export async function removeLists(sql: Sql, position: number, count: number, pace: Pace): Promise<void> {
  if (position < count) {
    await shiftFrom(sql, position + 1, -1, pace.share(0, 0.5));
    return mendAt(sql, position, pace.share(0.5, 1));
  }

  await inIdRanges(sql, 'runs', pace, (range) =>
    sql.exec(`
      DELETE FROM runs WHERE ${range} AND first_position = ${position};
      UPDATE runs SET end_position = NULL WHERE ${range} AND end_position = ${position}`),
  );
}
