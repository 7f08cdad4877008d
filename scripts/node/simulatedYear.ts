// Scores the history against a simulation's truth.
import { exportFiles, exportName, fileInMemory } from '../../src/sample/inventedExport';
import { Simulation, type Listing, type Person } from '../../src/sample/simulation';
import { openHistory } from '../../src/importing/openHistory';
import { HOUR } from '../../src/utils/time';
import { importPick } from './importPick';
import { connect } from './platform';
import { zipBytes } from './zipWriter';

/** A third of the names that vanish are renames, and about 2.6% of followers share their second. */
const CHANCES = { leave: 3, join: 5, rename: 2, deactivate: 0.5, followAgain: 4, sharedSecond: 13 };
const START = Date.UTC(2025, 10, 5, 12) / 1000;

/** A stint is one person's unbroken follow. `wrong` counts reported losses of stints that a later export lists. */
export type Score = { leavers: number; found: number; wrong: number };

type Loss = { name: string; since: number; lastSeen: number };

function plainDiff(listings: Listing[]): Loss[] {
  return listings.slice(1).flatMap((listing, i) =>
    Object.entries(listings[i].followers)
      .filter(([name]) => !(name in listing.followers))
      .map(([name, since]) => ({ name, since, lastSeen: i + 1 })),
  );
}

function score(people: Person[], listings: Listing[], losses: Loss[]): Score {
  const personOf = new Map(people.flatMap((person, id) => person.names.map((name) => [name, id] as const)));
  const stint = (name: string, since: number | null): string => `${personOf.get(name)} ${since}`;
  const lastListed = new Map<string, number>();
  listings.forEach(({ followers }, i) => {
    for (const [name, since] of Object.entries(followers)) {
      lastListed.set(stint(name, since), i + 1);
    }
  });
  const standing = new Set(people.map(({ names, since }) => stint(names[0], since.followers)));
  const leavers = [...lastListed.keys()].filter((key) => !standing.has(key));
  const reported = new Set(losses.map(({ name, since }) => stint(name, since)));
  return {
    leavers: leavers.length,
    found: leavers.filter((key) => reported.has(key)).length,
    wrong: losses.filter(({ name, since, lastSeen }) => (lastListed.get(stint(name, since)) ?? 0) > lastSeen)
      .length,
  };
}

/** Weekly exports, of which every fourth covers only the last year. */
export async function simulateExports(
  seed: number,
  people: number,
  weeks: number,
): Promise<Record<'app' | 'plainDiff' | 'plainDiffUncut', Score>> {
  const simulation = new Simulation({ seed, people, start: START, years: 6, chances: CHANCES });
  const sql = connect();
  const db = await openHistory(sql);
  const listings: Listing[] = [];
  const uncut: Listing[] = [];

  for (let week = 0; week <= weeks; week++) {
    if (week > 0) {
      simulation.advance();
    }

    uncut.push(simulation.listing());
    listings.push(simulation.listing(week % 4 === 2 ? 365 : Infinity));
    const { now } = simulation;
    const zip = zipBytes(exportFiles(listings[week]), { clock: now - 8 * HOUR, unixTime: now });
    await importPick(db, [fileInMemory(exportName(now), zip)], { now });
  }

  const losses = await sql.all<Loss>(`
    SELECT coalesce(listed_as, name) AS name, since, last_seen AS lastSeen FROM follows JOIN accounts ON id = account_id
    WHERE list = 0 AND ended_by IS NOT NULL AND NOT unclear`);
  sql.close();
  return {
    app: score(simulation.people, listings, losses),
    plainDiff: score(simulation.people, listings, plainDiff(listings)),
    plainDiffUncut: score(simulation.people, uncut, plainDiff(uncut)),
  };
}
