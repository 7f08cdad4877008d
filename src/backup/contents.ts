// The backup's body: the record and the user's own data. What is derived is rebuilt on restore.
import { concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod';

import { YEAR_2100 } from '../exports/limits';
import { LISTS, SIDE_LISTS } from '../exports/types';
import { ANSWERS } from '../history/types';
import { settingsSchema } from '../settings/settings';
import { forEachPaced, inBatches, type Pace } from '../utils/pace';
import { BackupRefused, parseJson } from './problems';
import { upgradeBody } from './version';

const count = z.int().min(0);
const time = z.int().min(0).max(YEAR_2100);
const timeMs = z
  .int()
  .min(0)
  .max(YEAR_2100 * 1000);
const id = z.int().min(1);
const flag = z.literal([0, 1]);
const name = z.string().min(1);
const listFacts = z.object({ count, oldest: time.nullable(), newest: time.nullable(), skipped: count });

const snapshot = z.object({
  id,
  exportedAt: time,
  importedAt: time,
  dateSet: z.boolean(),
  answer: z.enum(ANSWERS).nullable(),
  unfollowsKeptAfter: time.nullable(),
  facts: z.object({
    followers: listFacts,
    following: listFacts,
    fileDate: time,
    dateEstimated: z.boolean(),
    namedDate: time.nullable(),
    fileHash: z.string(),
    endsOnFullPart: z.boolean(),
  }),
});

/** docs/backup-format.md names the cells. */
const ROW_SCHEMAS = {
  runs: z.compile(z.tuple([flag, name, time, id, id.nullable()])),
  ownActions: z.compile(z.tuple([id, z.enum(SIDE_LISTS), name, time])),
  marks: z.compile(z.tuple([id, flag])),
  anchors: z.compile(z.tuple([id, flag, name, time])),
  cleanupActions: z.compile(z.tuple([id, timeMs])),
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

type Run = BackupContents['runs'][number];

function overlap([, , , firstA, endA]: Run, [, , , firstB, endB]: Run): boolean {
  return firstA < (endB ?? Infinity) && firstB < (endA ?? Infinity);
}

/** The runs must add up to the counts that each snapshot states, and no export lists a name twice. */
async function checkRuns({ snapshots, runs }: BackupContents, pace: Pace): Promise<void> {
  const changes = LISTS.map(() => new Array<number>(snapshots.length + 1).fill(0));
  const runsByName = LISTS.map(() => new Map<string, Run[]>());

  await forEachPaced(runs, pace, (run) => {
    const { 0: list, 1: listedAs, 3: first, 4: end } = run;
    check(first <= snapshots.length && (end === null || (end > first && end <= snapshots.length)));
    changes[list][first - 1]++;
    changes[list][end === null ? snapshots.length : end - 1]--;

    const namesakes = runsByName[list].get(listedAs);
    check(!namesakes?.some((other) => overlap(run, other)));
    runsByName[list].set(listedAs, namesakes ? [...namesakes, run] : [run]);
  });

  LISTS.forEach((list, listId) => {
    let listed = 0;
    check(snapshots.every(({ facts }, i) => (listed += changes[listId][i]) === facts[list].count));
  });
}

function checkReferences({ snapshots, ownActions, marks, anchors, cleanupActions }: BackupContents): void {
  const snapshotIds = new Set(snapshots.map((each) => each.id));
  check(
    snapshotIds.size === snapshots.length && ownActions.every(([snapshotId]) => snapshotIds.has(snapshotId)),
  );
  check(snapshots.every((each, i) => i === 0 || each.exportedAt >= snapshots[i - 1].exportedAt));

  const markIds = new Set(marks.map(([markId]) => markId));
  check(
    markIds.size === marks.length && [...anchors, ...cleanupActions].every(([markId]) => markIds.has(markId)),
  );
  check(new Set(anchors.map((anchor) => JSON.stringify(anchor))).size === anchors.length);
}

export async function decodeContents(body: Uint8Array, version: number, pace: Pace): Promise<BackupContents> {
  await pace.pause();
  const json = upgradeBody(parseJson(body), version);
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
