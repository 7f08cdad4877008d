// The series of exports that are made of each simulated account.

/** `week` counts from the first export. The range is in days before the export, and All time has none. */
export type PlannedExport = { week: number; startsDaysAgo?: number; endsDaysAgo?: number };
export type Plan = PlannedExport[];

type PlannedRange = Omit<PlannedExport, 'week'>;

const ALL_TIME: PlannedRange = {};
const READY_MADE = [7, 30, 91, 182, 365, 1095].map((startsDaysAgo): PlannedRange => ({ startsDaysAgo }));
const ENDING_IN_THE_PAST: PlannedRange[] = [
  { endsDaysAgo: 14 },
  { endsDaysAgo: 180 },
  { startsDaysAgo: 730, endsDaysAgo: 90 },
];

const WEEKS_APART = 3;

function series(...ranges: PlannedRange[]): Plan {
  return ranges.map((range, i) => ({ ...range, week: i * WEEKS_APART }));
}

export const PLANS = {
  allTime: [series(ALL_TIME, ALL_TIME, ALL_TIME, ALL_TIME, ALL_TIME, ALL_TIME)],
  readyMadeOnly: READY_MADE.map((range) => series(range, range)),
  readyMadeBetween: READY_MADE.map((range) => series(ALL_TIME, range, range, ALL_TIME)),
  customOnly: ENDING_IN_THE_PAST.map((range) => series(range, range)),
  customBetween: ENDING_IN_THE_PAST.map((range) => series(ALL_TIME, range, ALL_TIME)),
} satisfies Record<string, Plan[]>;

/** Both leave room for the longest plan on their side of October 2025, when ranges changed their effect. */
export const STARTS = [Date.UTC(2025, 2, 5, 12) / 1000, Date.UTC(2026, 2, 4, 12) / 1000];
