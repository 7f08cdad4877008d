// Decides what becomes of the follows that an export does not list, and that no added pair continues.
import { SIDE_LISTS, UNDATED, type ListName } from '../exports/types';
import { forEachPaced, type Pace } from '../utils/pace';
import { nextFollow } from './account';
import type { Unplaced } from './arrivals';
import { covers, hasMoreSkipped } from './coverage';
import type { Ledger } from './ledger';
import {
  Arrival,
  type Coverage,
  type Follow,
  type JudgedSnapshot,
  type OwnActions,
  type Snapshot,
} from './types';

type Ending = {
  list: ListName;
  snapshot: Snapshot & Coverage;
  earlier: JudgedSnapshot[];
  unplaced: Unplaced;
  ownActions: OwnActions;
};

function fateOf(follow: Follow, lastListing: Snapshot, ending: Ending): 'ended' | 'unclear' | 'carried' {
  const { list, snapshot, earlier, unplaced } = ending;

  if (nextFollow(follow)) {
    return 'ended';
  }

  if (
    !covers(snapshot.range[list], follow.since) ||
    hasMoreSkipped(snapshot, earlier[earlier.length - 1], list)
  ) {
    return 'carried';
  }

  const mayBeSkipped = hasMoreSkipped(snapshot, lastListing, list);
  const mayBeRenamed = unplaced.undated.length > 0 || (follow.since === UNDATED && unplaced.anyEarlier);
  return mayBeSkipped || mayBeRenamed ? 'unclear' : 'ended';
}

/** Notes what the user's own lists say of the account since the follow was last listed. */
function explain(ledger: Ledger, follow: Follow, lastListing: Snapshot, ownActions: OwnActions): void {
  for (const action of SIDE_LISTS) {
    const at = ownActions[action].get(follow.account.name) ?? ownActions[action].get(follow.name);

    if (at !== undefined && at > lastListing.exportedAt) {
      follow.explanation = { ...follow.explanation, [action]: at };
      ledger.revise(follow.account);
    }
  }
}

export async function endMissing(ledger: Ledger, ending: Ending, pace: Pace): Promise<void> {
  const { list, snapshot, earlier, unplaced, ownActions } = ending;
  const missing = [...ledger.missing[list]];

  // A new name without a date could be the new name of any of them.
  if (missing.some((follow) => !nextFollow(follow))) {
    for (const follow of unplaced.undated) {
      follow.arrival = Arrival.unclear;
    }
  }

  await forEachPaced(missing, pace, (follow) => {
    const lastListing = earlier[(follow.lastSeen ?? earlier.length) - 1];
    const fate = fateOf(follow, lastListing, ending);
    explain(ledger, follow, lastListing, ownActions);

    if (fate !== 'carried') {
      ledger.end(follow, snapshot.position, fate === 'unclear');
    }
  });
}
