import * as z from 'zod';

import { inBatches, type Pace } from '../utils/pace';
import { YEAR_2100 } from './limits';
import { UNDATED, type FollowList } from './types';

const text = z.string().nullish();
const details = z.object({ href: text, value: text, timestamp: z.unknown().optional() });
// Compiled, zod checks an entry ten times faster on an engine without a JIT.
const entrySchema = z.compile(
  details.extend({
    title: text,
    string_list_data: z.array(details).nullish(),
    label_values: z.array(z.object({ label: text, value: text })).nullish(),
  }),
);
type Entry = z.infer<typeof entrySchema>;

const isEntry = z.validate.bind(null, entrySchema) as (entry: unknown) => entry is Entry;

const USERNAME = /^[\w.]{1,30}$/;
const LONGEST_NAME = 200;
/** Control characters and half surrogates would not come back from the database as they went in. */
const UNSTORABLE = /[\0-\x1f\ud800-\udfff]/u;

/** Tools that rewrite JSON turn times into text or milliseconds. Neither can be mistaken for anything else. */
function toSecond(timestamp: unknown): number {
  const time = typeof timestamp === 'number' ? timestamp : typeof timestamp === 'string' ? +timestamp : 0;
  const second = time < YEAR_2100 ? time : time / 1000;
  return second >= 1 && second < YEAR_2100 ? Math.floor(second) : UNDATED;
}

function nameInLink(href: string): string {
  const path = href.split(/[?#]/, 1)[0].replace(/^\w+:\/\/[^/]*/, '');
  const name = path.split('/').filter(Boolean).pop() ?? '';
  return name === '_u' ? '' : name;
}

/** The labels are in the account's language, and the username comes last. */
function nameInLabels(labels: Entry['label_values']): string | undefined {
  const username = labels?.find(({ label }) => label === 'Username') ?? labels?.at(-1);
  return username?.label === 'Name' || username?.label === 'URL' ? undefined : username?.value?.trim();
}

/** For text that is no username, such as a display name: the username in the link, or else the text itself. */
function oddName(stated: string, href: string): string | null {
  const linked = nameInLink(href);
  const name = USERNAME.test(linked) ? linked : stated || linked;
  return name === '' || name.length > LONGEST_NAME || UNSTORABLE.test(name) ? null : name;
}

/** Adds the readable entries to the list, and returns how many were malformed. */
export async function addEntries(list: FollowList, entries: unknown[], pace: Pace): Promise<number> {
  const { names, seconds, indexOf } = list;
  let skipped = 0;
  await inBatches(entries.length, pace, (from, to) => {
    for (let i = from; i < to; i++) {
      const entry = entries[i];

      if (!isEntry(entry)) {
        skipped++;
        continue;
      }

      const { value, href, timestamp } = entry.string_list_data?.[0] ?? entry;
      const stated = value?.trim() || nameInLabels(entry.label_values) || entry.title?.trim() || '';
      const name = (USERNAME.test(stated) ? stated : oddName(stated, href ?? ''))?.toLowerCase();

      if (name === undefined) {
        skipped++;
        continue;
      }

      const since = toSecond(timestamp);

      const known = indexOf.get(name);

      if (known === undefined) {
        indexOf.set(name, names.push(name) - 1);
        seconds.push(since);
      } else if (since > seconds[known]) {
        seconds[known] = since;
      }
    }
  });
  return skipped;
}
