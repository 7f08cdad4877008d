// The backup's body: the record and the user's own data. What is derived is rebuilt on restore.
import { concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';

import { LISTS } from '../exports/types';
import { settingsSchema } from '../settings/settings';
import { forEachPaced, inBatches, type Pace } from '../utils/pace';
import { BackupRefused, parseJson } from './problems';

const count = z.int().min(0);
const time = z
  .int()
  .min(0)
  .max(2 ** 32);
const id = z.int().min(1);
const flag = z.literal([0, 1]);
const name = z.string().min(1);
const listFacts = z.object({ count, oldest: time.nullable(), newest: time.nullable() });

const snapshot = z.object({
  id,
  exportedAt: time,
  importedAt: time,
  allTime: z.boolean(),
  facts: z.object({
    followers: listFacts,
    following: listFacts,
    fileDate: time,
    dateEstimated: z.boolean(),
    fileHash: z.string(),
    skipped: count,
    headStart: count,
    endsOnFullPart: z.boolean(),
  }),
});

const ROW_SCHEMAS = {
  runs: z.compile(z.tuple([flag, name, time, id, id.nullable()])),
  marks: z.compile(z.tuple([id, flag])),
  anchors: z.compile(z.tuple([id, flag, name, time])),
  cleanupActions: z.compile(z.tuple([id, count])),
};
type RowTable = keyof typeof ROW_SCHEMAS;
export const ROW_TABLES = Object.keys(ROW_SCHEMAS) as RowTable[];

const headSchema = z.object({ settings: settingsSchema, snapshots: z.array(snapshot) });

export type BackupContents = z.infer<typeof headSchema> & {
  [Table in RowTable]: z.infer<(typeof ROW_SCHEMAS)[Table]>[];
};

export async function encodeContents(contents: BackupContents, pace: Pace): Promise<Uint8Array<ArrayBuffer>> {
  const pieces: Uint8Array[] = [];
  const add = (text: string): number => pieces.push(new TextEncoder().encode(text));
  add(JSON.stringify({ settings: contents.settings, snapshots: contents.snapshots }).slice(0, -1));

  for (const table of ROW_TABLES) {
    const rows = contents[table];
    add(`,"${table}":[`);
    await inBatches(rows.length, pace, (from, to) =>
      add(`${from > 0 ? ',' : ''}${JSON.stringify(rows.slice(from, to)).slice(1, -1)}`),
    );
    add(']');
  }

  add('}');
  return new Uint8Array(concatBytes(...pieces));
}

function check(holds: boolean): asserts holds {
  if (!holds) {
    throw new BackupRefused('damaged');
  }
}

/** The runs must add up to the counts that each snapshot states. */
async function checkRuns({ snapshots, runs }: BackupContents, pace: Pace): Promise<void> {
  const changes = LISTS.map(() => new Array<number>(snapshots.length).fill(0));
  await forEachPaced(runs, pace, (run) => {
    const begins = run[3];
    const ends = run[4];
    check(begins <= snapshots.length && (ends === null || (ends > begins && ends <= snapshots.length)));
    changes[run[0]][begins - 1]++;

    if (ends !== null) {
      changes[run[0]][ends - 1]--;
    }
  });
  LISTS.forEach((list, listId) => {
    let listed = 0;
    check(snapshots.every(({ facts }, i) => (listed += changes[listId][i]) === facts[list].count));
  });
}

function checkReferences({ snapshots, marks, anchors, cleanupActions }: BackupContents): void {
  check(new Set(snapshots.map((each) => each.id)).size === snapshots.length);
  check(snapshots.every((each, i) => i === 0 || each.exportedAt >= snapshots[i - 1].exportedAt));
  const markIds = new Set(marks.map((mark) => mark[0]));
  check(markIds.size === marks.length && [...anchors, ...cleanupActions].every((row) => markIds.has(row[0])));
}

export async function decodeContents(
  body: Uint8Array,
  _version: number,
  pace: Pace,
): Promise<BackupContents> {
  await pace.pause();
  const json = parseJson(body);
  await pace.rest();
  const { data: head } = headSchema.safeParse(json);
  check(head !== undefined);

  for (const table of ROW_TABLES) {
    const rows: unknown = Reflect.get(Object(json), table);
    check(Array.isArray(rows));
    await forEachPaced(rows, pace, (row) => check(z.validate(ROW_SCHEMAS[table], row)));
  }

  const contents = { ...(json as BackupContents), ...head };
  checkReferences(contents);
  await checkRuns(contents, pace);
  return contents;
}
