// Prints the accuracy figures of docs/how-the-app-decides.md.
import { parseArgs } from 'node:util';

import { KINDS } from './accuracy/kinds';
import { live, type Life } from './accuracy/life';
import { PLANS, STARTS } from './accuracy/plans';
import { sum, type Score } from './accuracy/score';

const DEFAULT_ROUNDS = 5;

type Labels = { kind: string; plans: string; questions: 'answered' | 'unanswered' };
type Outcome = Labels & { score: Score };

/** Every kind with every plan, in both eras. Each account has a seed of its own, and lives twice. */
function* allLives(rounds: number): Generator<Labels & Life> {
  const labelledPlans = Object.entries(PLANS).flatMap(([plans, each]) =>
    each.map((plan) => ({ plans, plan })),
  );
  let seed = 0;

  for (const start of Array.from({ length: rounds }, () => STARTS).flat()) {
    for (const [kind, profile] of Object.entries(KINDS)) {
      for (const labelled of labelledPlans) {
        const life = { ...labelled, kind, profile, start, seed: ++seed };
        yield { ...life, questions: 'answered', answers: true };
        yield { ...life, questions: 'unanswered', answers: false };
      }
    }
  }
}

function printBy(outcomes: Outcome[], label: keyof Labels): void {
  const values = [...new Set(outcomes.map((outcome) => outcome[label]))];
  const scoreOf = (value: string): Score =>
    sum(outcomes.filter((outcome) => outcome[label] === value).map(({ score }) => score));
  console.table(Object.fromEntries(values.map((value) => [value, scoreOf(value)])));
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { rounds: { type: 'string' } } });
  const outcomes: Outcome[] = [];

  for (const life of allLives(Number(values.rounds ?? DEFAULT_ROUNDS))) {
    outcomes.push({ ...life, score: await live(life) });
  }

  console.log(`${outcomes.length} lives`);

  for (const questions of ['answered', 'unanswered']) {
    const these = outcomes.filter((outcome) => outcome.questions === questions);
    printBy(these, 'questions');
    printBy(these, 'kind');
    printBy(these, 'plans');
  }
}

void main();
