import { LISTS } from '../exports/types';
import { forEachPaced, type Pace } from '../utils/pace';
import { listedIn } from './account';
import { addArrivals } from './arrivals';
import { coveredFrom, judgeCoverage } from './coverage';
import type { Ledger } from './ledger';
import { matchBySecond } from './matching';
import type { Delta, JudgedSnapshot, Snapshot, Verdict } from './types';

/** The one step from the history so far to the history with the next export. */
export async function step(
  ledger: Ledger,
  earlier: JudgedSnapshot[],
  snapshot: Snapshot,
  delta: Delta,
  pace: Pace,
): Promise<Verdict> {
  const { position } = snapshot;

  for (const list of LISTS) {
    await forEachPaced(delta[list].gone.names, pace.share(0, 0.1), (name) => {
      const follow = ledger.listed(list, name);

      if (!follow) {
        throw new Error('The history does not match its runs.');
      }

      ledger.unlist(follow, position - 1);
    });
  }

  const standing = Array.from(ledger.missing.followers, (follow) => follow.since);
  const coverage = judgeCoverage(snapshot, earlier.at(-1), standing);

  const matches = await matchBySecond(ledger, delta, position, pace.share(0.1, 0.2));

  for (const list of LISTS) {
    const { appeared } = delta[list];
    await addArrivals(ledger, { list, appeared, matches, snapshot, earlier }, pace.share(0.2, 0.9));
  }

  for (const list of LISTS) {
    const from = coveredFrom(snapshot, coverage, list);
    await forEachPaced([...ledger.missing[list]], pace.share(0.9, 1), (follow) => {
      // Out of range it is carried forward, unless its account has followed anew.
      if (follow.since >= from || listedIn(follow.account, list)) {
        ledger.end(follow, position, false);
      }
    });
  }

  return { ...coverage, standingFollowers: snapshot.followers.count + ledger.missing.followers.size };
}
