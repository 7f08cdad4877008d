// A backup of an earlier version is brought up to date step by step, and then checked like any other.
import * as z from 'zod';

import { BackupRefused } from './problems';

const version1 = z.looseObject({
  snapshots: z.array(
    z.looseObject({
      exportedAt: z.number(),
      allTime: z.boolean(),
      facts: z.looseObject({
        followers: z.looseObject({}),
        following: z.looseObject({}),
        fileDate: z.number(),
        skipped: z.number(),
      }),
    }),
  ),
});

/** The same changes as in the database's second migration. */
function fromVersion1(body: unknown): unknown {
  const { data } = version1.safeParse(body);

  if (!data) {
    throw new BackupRefused('damaged');
  }

  const snapshots = data.snapshots.map(({ allTime, facts, ...snapshot }) => ({
    ...snapshot,
    answer: allTime ? 'allTime' : null,
    dateSet: snapshot.exportedAt !== facts.fileDate,
    unfollowsKeptAfter: null,
    facts: {
      ...facts,
      followers: { ...facts.followers, skipped: facts.skipped },
      following: { ...facts.following, skipped: 0 },
      namedDate: null,
    },
  }));

  return { ...data, snapshots, ownActions: [] };
}

/** Step n takes a body from version n to n + 1. A released one is never edited. */
const STEPS = [fromVersion1];

export const BACKUP_VERSION = STEPS.length + 1;

export function upgradeBody(body: unknown, version: number): unknown {
  return STEPS.slice(version - 1).reduce((older, upgrade) => upgrade(older), body);
}
