// One simulated account, exported by one plan and imported as the app does it.
import { openHistory } from '../../src/importing/openHistory';
import { exportFiles, exportZip } from '../../src/sample/inventedExport';
import type { Listing } from '../../src/sample/person';
import { Simulation, type Profile } from '../../src/sample/simulation';
import { DAY } from '../../src/utils/time';
import { importPick } from '../node/importPick';
import { connect } from '../node/platform';
import type { Plan, PlannedExport } from './plans';
import { scoreDiffByName, scoreLeavers, scoreLists, sum, Truth, type Score } from './score';

/** A user who `answers` says "I chose All time" where that is true. Otherwise every question stays open. */
export type Life = { profile: Profile; plan: Plan; seed: number; start: number; answers: boolean };

function isAllTime({ startsDaysAgo, endsDaysAgo }: PlannedExport): boolean {
  return startsDaysAgo === undefined && endsDaysAgo === undefined;
}

export async function live({ profile, plan, seed, start, answers }: Life): Promise<Score> {
  const simulation = new Simulation(profile, seed, start);
  const connection = connect();
  const db = await openHistory(connection);
  const stored: Listing[] = [];
  const scores: Partial<Score>[] = [];

  for (const [index, planned] of plan.entries()) {
    simulation.advance(planned.week - (plan[index - 1]?.week ?? 0));
    const { now } = simulation;
    const { startsDaysAgo = Infinity, endsDaysAgo = 0 } = planned;
    const listing = simulation.listing({ from: now - startsDaysAgo * DAY, to: now - endsDaysAgo * DAY });

    const answer = answers && isAllTime(planned) ? 'allTime' : null;
    const [result] = await importPick(db, [exportZip(exportFiles(listing), now)], { now, answer });

    if (result.status !== 'saved') {
      scores.push({ exports: 1, refused: 1 });
      continue;
    }

    const truth = new Truth(simulation.people);
    scores.push({ exports: 1 }, scoreDiffByName(stored.at(-1) ?? listing, listing, truth));
    stored.push(listing);
    scores.push(await db.read((sql) => scoreLists(sql, stored.length, truth)));

    if (isAllTime(planned)) {
      scores.push({ allTimeExports: 1, needlessQuestions: Number(result.cause !== undefined) });
    }

    if (isAllTime(planned) && index === plan.length - 1) {
      scores.push(await db.read((sql) => scoreLeavers(sql, stored, truth)));
    }
  }

  connection.close();
  return sum(scores);
}
