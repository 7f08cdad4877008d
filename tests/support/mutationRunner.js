// Runs Jest's test files for Stryker in one process. Stryker's own Jest runner loads them anew for each
// mutant and always runs them in the same order, which takes hours where this takes minutes.
const { readdirSync } = require('node:fs');
const { join, resolve } = require('node:path');

const { expect } = require('expect');
const { bind } = require('jest-each');
require('tsx/cjs');

const FOLDERS = ['history', 'importing', 'queries'].map((folder) => join('tests/core', folder));
const [PASSED, FAILED] = [0, 1];

const stryker = (globalThis.__stryker__ ??= {});

/** The files may use `describe`, `test`, `test.each` and `expect`. */
function loadTests() {
  const tests = [];
  const titles = [];

  function describe(title, body) {
    titles.push(title);
    body();
    titles.pop();
  }

  function test(title, run) {
    tests.push({ id: String(tests.length), name: [...titles, title].join(' '), run });
  }

  test.each = bind(test, false);
  Object.assign(globalThis, { describe, test, expect, afterAll: () => undefined });

  for (const path of Object.keys(require.cache).filter((each) => each.endsWith('.ts'))) {
    delete require.cache[path];
  }

  for (const file of FOLDERS.flatMap((folder) => readdirSync(folder).map((name) => join(folder, name)))) {
    describe(file, () => require(resolve(file)));
  }

  return tests;
}

async function failureOf(run) {
  try {
    await run();
    return null;
  } catch (error) {
    return String(error);
  }
}

function createRunner() {
  /** The ids of the tests that have killed a mutant, latest first. One of them mostly kills the next too. */
  let killers = [];
  let tests;

  async function dryRun() {
    const results = [];
    tests = loadTests();

    for (const { id, name, run } of tests) {
      const startMs = performance.now();
      stryker.currentTestId = id;
      const failureMessage = await failureOf(run);
      const timeSpentMs = performance.now() - startMs;
      results.push({ id, name, timeSpentMs, failureMessage, status: failureMessage ? FAILED : PASSED });
    }

    stryker.currentTestId = undefined;
    return { status: 'complete', tests: results, mutantCoverage: stryker.mutantCoverage };
  }

  async function mutantRun({ activeMutant, mutantActivation, reloadEnvironment, testFilter, hitLimit }) {
    Object.assign(stryker, { hitLimit, hitCount: 0 });

    if (!tests || reloadEnvironment) {
      stryker.activeMutant = mutantActivation === 'static' ? activeMutant.id : undefined;
      tests = loadTests();
    }

    stryker.activeMutant = activeMutant.id;
    const covering = new Set(testFilter ?? tests.map(({ id }) => id));
    const ids = [...new Set([...killers.filter((id) => covering.has(id)), ...covering])];

    for (const [index, id] of ids.entries()) {
      const failureMessage = await failureOf(tests[id].run);

      if (failureMessage) {
        killers = [id, ...killers.filter((other) => other !== id)];
        return { status: 'killed', killedBy: [id], failureMessage, nrOfTests: index + 1 };
      }
    }

    return { status: 'survived', nrOfTests: ids.length };
  }

  return { capabilities: () => ({ reloadEnvironment: true }), dryRun, mutantRun };
}

exports.strykerPlugins = [{ kind: 'TestRunner', name: 'in-process', factory: createRunner }];
