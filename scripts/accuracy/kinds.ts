// The kinds of account that are simulated. The rates are assumptions, not measurements.
import { USUAL_CHANCES, type Profile } from '../../src/sample/simulation';

const USUAL: Profile = { followers: 400, stars: 100, ageDays: 2500, chances: USUAL_CHANCES };

export const KINDS = {
  usual: USUAL,
  young: { followers: 150, stars: 50, ageDays: 400, chances: { ...USUAL_CHANCES, join: 18 } },
  tiny: { ...USUAL, followers: 12, stars: 8 },
  quiet: { ...USUAL, followers: 120, silentDays: { last: 500 }, chances: { ...USUAL_CHANCES, join: 0 } },
  /** It approves requests in batches, so most followers share their second. */
  private: { ...USUAL, chances: { ...USUAL_CHANCES, join: 2, sharedSecond: 700 } },
  /** It followed others for most of a year before its first follower. */
  lateStarter: { ...USUAL, silentDays: { first: 300 } },
} satisfies Record<string, Profile>;
