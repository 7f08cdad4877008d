import { LISTS, type ListName } from '../exports/types';
import { forEachPaced, type Pace } from '../utils/pace';
import { addArrivals, type Unplaced } from './arrivals';
import { judgeCoverage } from './coverage';
import { endMissing } from './ends';
import { rejoinSplitOff } from './identity';
import type { Ledger } from './ledger';
import { matchBySecond } from './matching';
import type { Delta, JudgedSnapshot, Outline, OwnActions, Snapshot, Verdict } from './types';

type NextExport = { snapshot: Snapshot & { outline: Outline }; delta: Delta; ownActions: OwnActions };

async function unlistDropped(ledger: Ledger, { snapshot, delta }: NextExport, pace: Pace): Promise<void> {
  for (const list of LISTS) {
    await forEachPaced(delta[list].dropped.names, pace, (name) => {
      const follow = ledger.listed(list, name);

      if (!follow) {
        throw new Error('The history does not match its runs.');
      }

      ledger.unlist(follow, snapshot.position - 1);
    });
  }
}

/** The one step from the history so far to the history with the next export. */
export async function step(
  ledger: Ledger,
  earlier: JudgedSnapshot[],
  next: NextExport,
  pace: Pace,
): Promise<Verdict> {
  const { delta, ownActions } = next;
  const coverage = judgeCoverage(next.snapshot, earlier);
  const snapshot = { ...next.snapshot, ...coverage };

  await unlistDropped(ledger, next, pace.share(0, 0.1));
  const matches = await matchBySecond(ledger, delta, snapshot.position, pace.share(0.1, 0.2));

  const arrive = (list: ListName): Promise<Unplaced> =>
    addArrivals(ledger, { list, added: delta[list].added, matches, earlier }, pace.share(0.2, 0.9));
  const unplaced = { followers: await arrive('followers'), following: await arrive('following') };
  rejoinSplitOff(ledger);

  for (const list of LISTS) {
    const ending = { list, snapshot, earlier, unplaced: unplaced[list], ownActions };
    await endMissing(ledger, ending, pace.share(0.9, 1));
  }

  const carried = ledger.missing.followers.size;
  return { ...coverage, carried, followerCount: snapshot.followers.count + carried };
}
