// The people who make sure that the sample's latest export shows one of everything.
import { perList, SIDE_LISTS, type ListName, type SideListName } from '../exports/types';
import { DAY } from '../utils/time';
import type { Person } from './person';

/** Every number is in days before the latest export. The one before it was 14 days earlier. */
type Days = { from: number; until?: number };

type Story = Partial<Record<ListName, Days[]> & Record<SideListName, number>> & {
  name: string;
  renamed?: { to: string; at: number };
  away?: Days;
  deleted?: number;
};

const STORIES: Story[] = [
  // Left, and the user still follows them. The last two followed only until the user followed back.
  { name: 'willow.prints', followers: [{ from: 1510, until: 6 }], following: [{ from: 1508 }] },
  { name: 'daily_glow_tips', followers: [{ from: 24, until: 9 }], following: [{ from: 23 }] },
  { name: 'maple.deals', followers: [{ from: 38, until: 4 }], following: [{ from: 37 }] },

  // Gone from both lists, unfollowed by the user, and blocked.
  { name: 'clover_climbs', followers: [{ from: 820 }], following: [{ from: 819 }], away: { from: 8 } },
  {
    name: 'basil.beats',
    followers: [{ from: 610, until: 10 }],
    following: [{ from: 605, until: 5 }],
    unfollowed: 5,
  },
  { name: 'win_prizes_4u', followers: [{ from: 45, until: 7 }], blocked: 7 },

  // Never followed by the user, following again, and deleted.
  { name: 'thistle.reads', followers: [{ from: 275, until: 11 }] },
  { name: 'poppy_paddles', followers: [{ from: 930, until: 12 }, { from: 3 }], following: [{ from: 929 }] },
  { name: 'slate.sounds', followers: [{ from: 1240 }], following: [{ from: 1236 }], deleted: 9 },

  // Renamed, and back after a break.
  {
    name: 'rowan_at_uni',
    followers: [{ from: 1730 }],
    following: [{ from: 1729 }],
    renamed: { to: 'rowan.builds', at: 6 },
  },
  {
    name: 'aspen.knits',
    followers: [{ from: 700 }],
    following: [{ from: 698 }],
    away: { from: 33, until: 4 },
  },

  // Unclear: they share a second, and one leaves as the other is renamed.
  { name: 'cobalt.kites', followers: [{ from: 410, until: 8 }] },
  { name: 'flint_cooks', followers: [{ from: 410 }], renamed: { to: 'supper.by.flint', at: 5 } },

  // The user's own new and ended follows.
  { name: 'harbour.museum', following: [{ from: 2 }] },
  { name: 'gadget_weekly', following: [{ from: 520, until: 13 }], unfollowed: 13 },
];

function personAt(story: Story, latest: number, daysBefore: number): Person {
  const hasHappened = (day: number | undefined): day is number => day !== undefined && day >= daysBefore;
  const lasts = ({ from, until }: Days): boolean => hasHappened(from) && !hasHappened(until);
  const secondOf = (day: number): number => latest - day * DAY;
  const { name, renamed, away, deleted } = story;

  const person: Person = {
    names: renamed && hasHappened(renamed.at) ? [name, renamed.to] : [name],
    since: perList((list) => {
      const follow = story[list]?.find(lasts);
      return follow ? secondOf(follow.from) : null;
    }),
    state: away && lasts(away) ? 'away' : 'active',
    ownActions: {},
  };

  for (const action of SIDE_LISTS) {
    const day = story[action];
    person.ownActions[action] = hasHappened(day) ? secondOf(day) : undefined;
  }

  return hasHappened(deleted) ? { ...person, state: 'deleted' } : person;
}

/** The cast as it is at `now`, where `latest` is the date of the sample's latest export. */
export function castAt(now: number, latest: number): Person[] {
  return STORIES.map((story) => personAt(story, latest, (latest - now) / DAY));
}
