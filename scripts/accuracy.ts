import { simulateExports, type Score } from './node/simulatedYear';

const SEEDS = 10;
const PEOPLE = 3000;

async function main(): Promise<void> {
  const totals: Record<string, Score> = {};

  for (let seed = 1; seed <= SEEDS; seed++) {
    for (const [method, score] of Object.entries(await simulateExports(seed, PEOPLE, 52))) {
      const total = (totals[method] ??= { leavers: 0, found: 0, wrong: 0 });

      for (const key of ['leavers', 'found', 'wrong'] as const) {
        total[key] += score[key];
      }
    }
  }

  console.table(totals);
}

void main();
