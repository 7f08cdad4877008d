// Generated series of weekly exports. Each export is `{ pick, answer }`.
import * as fc from 'fast-check';

import { exportFiles } from '../../src/sample/inventedExport';
import { Simulation } from '../../src/sample/simulation';
import { DAY } from '../../src/utils/time';
import { at, crowd, FOLLOWING, ONE, PART_1, zipped } from './exports';

const WEEK = 7 * DAY;

export const dayOf = (week) => new Date((at(ONE) + week * WEEK) * 1000).toISOString().slice(0, 10);

const rarely = (usual, ...others) =>
  fc.oneof(
    { weight: 4, arbitrary: fc.constant(usual) },
    { weight: 1, arbitrary: fc.constantFrom(...others) },
  );

const answer = fc.constantFrom('notSure', 'allTime', null);

/** Spoils the entry at `index`, so that it has no name or no time. One readable entry always stays. */
function spoil(entries, { how, index }) {
  if (how === 'unreadable' && entries.length > 1) {
    entries[index % entries.length] = { who: 'knows' };
  } else if (how === 'undated' && entries.length > 0) {
    delete entries[index % entries.length].string_list_data[0].timestamp;
  }
}

const flaw = fc.record({ how: rarely('none', 'unreadable', 'undated'), index: fc.nat(40) });
const flaws = fc.record({ followers: flaw, following: flaw });

function toExport(listing, week, given, sideLists) {
  const { followers, following } = listing;
  const files = exportFiles(sideLists ? listing : { followers, following });

  spoil(files[PART_1], given.flaws.followers);
  spoil(files[FOLLOWING].relationships_following, given.flaws.following);

  return {
    pick: zipped(dayOf(week), files),
    answer: given.answer,
    [fc.toStringMethod]: () => JSON.stringify({ week, ...listing, answer: given.answer, flaws: given.flaws }),
  };
}

const BUSY = {
  followers: 35,
  stars: 10,
  ageDays: 1500,
  chances: {
    leave: 40,
    join: 60,
    followAgain: 150,
    rename: 100,
    deactivate: 50,
    delete: 10,
    ownFollow: 100,
    ownUnfollow: 60,
    ownBlock: 10,
    followBack: 600,
    sharedSecond: 250,
  },
};

/** In days before the export. */
const range = fc.oneof(
  fc.constant({}),
  fc.constantFrom({ from: 365 }, { from: 30 }, { from: 5 }, { to: 100 }),
);

/** A busy account, in which the rare things happen weekly. */
export const simulated = ({ sideLists }) =>
  fc
    .tuple(fc.nat(), fc.array(fc.record({ range, answer, flaws }), { minLength: 2, maxLength: 6 }))
    .map(([seed, planned]) => {
      const simulation = new Simulation(BUSY, seed, at(ONE) - WEEK);

      return planned.map((given, week) => {
        simulation.advance();
        const { from = Infinity, to = 0 } = given.range;
        const listing = simulation.listing({
          from: simulation.now - from * DAY,
          to: simulation.now - to * DAY,
        });
        return toExport(listing, week, given, sideLists);
      });
    });

const OLD_CROWD = crowd('old', 10);

/** Any lists at all over these names. `secondOf` turns a small number into a second for one week's export. */
function anyLists({ names, secondOf, weeks, sideLists }) {
  const list = fc.dictionary(fc.constantFrom(...names), fc.nat(7));
  const lists = { followers: list, following: list, unfollowed: list, blocked: list };
  const planned = fc.record({ ...lists, answer, flaws, hasCrowd: rarely(true, false) });

  function listingOf(given, week) {
    const dated = (name) =>
      Object.fromEntries(Object.entries(given[name]).map(([key, n]) => [key, secondOf(n, week)]));

    // Dropping the old crowd puts an export's start in doubt.
    return {
      followers: { ...(given.hasCrowd ? OLD_CROWD : {}), ...dated('followers') },
      following: dated('following'),
      unfollowed: dated('unfollowed'),
      blocked: dated('blocked'),
    };
  }

  return fc
    .array(planned, { minLength: 2, maxLength: weeks, size: 'max' })
    .map((all) => all.map((given, week) => toExport(listingOf(given, week), week, given, sideLists)));
}

const midweek = (week) => at(ONE) + week * WEEK - 3 * DAY;
const FIXED_SECONDS = [0, at('2018-01-01'), at('2020-01-01'), at('2021-01-01'), at('2026-01-01')];

/** So few names and seconds that they collide all the time. */
export const colliding = ({ sideLists }) =>
  anyLists({
    names: ['a', 'b', 'c', 'd', 'e', '__deleted__x'],
    secondOf: (n, week) => FIXED_SECONDS[n] ?? midweek(week - (n - FIXED_SECONDS.length)),
    weeks: 7,
    sideLists,
  });

/** One or two accounts that follow, and are followed, again and again. */
export const refollowing = ({ sideLists }) =>
  anyLists({
    names: ['a', 'a', 'a', 'b'],
    secondOf: (n, week) => midweek(week - [0, 0, 0, 0, 1, 1, 2, 4][n]),
    weeks: 12,
    sideLists,
  });
