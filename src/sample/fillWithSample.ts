import { zipSync } from 'fflate';

import { readPick } from '../exports/readPick';
import { inspect } from '../importing/inspect';
import type { Database } from '../storage/database';
import { savePick } from '../importing/save';
import type { Sha256 } from '../utils/digest';
import { createPace } from '../utils/pace';
import { DAY } from '../utils/time';
import { exportFiles, exportName, fileInMemory } from './inventedExport';
import { Simulation } from './simulation';

const EXPORTS = 8;
const WEEKS_APART = 2;
const CHANCES = { leave: 6, join: 16, rename: 4, deactivate: 1, followAgain: 5, sharedSecond: 15 };

/** Imports four months of invented exports, the last from two days ago, the way real ones are imported. */
export async function fillWithSample(db: Database, sha256: Sha256, now: number): Promise<void> {
  const start = now - 2 * DAY - (EXPORTS - 1) * WEEKS_APART * 7 * DAY;
  const simulation = new Simulation({ seed: 7, people: 420, start, years: 3, chances: CHANCES });
  const pace = createPace();

  for (let made = 0; made < EXPORTS; made++) {
    for (let week = 0; made > 0 && week < WEEKS_APART; week++) {
      simulation.advance();
    }

    const files = Object.entries(exportFiles(simulation.listing()));
    const encoded = files.map(([path, content]) => [path, new TextEncoder().encode(JSON.stringify(content))]);
    const zip = fileInMemory(exportName(simulation.now), zipSync(Object.fromEntries(encoded), { level: 0 }));
    const readings = await readPick([zip], { sha256, now, pace });
    const exports = readings.flatMap(({ checked }) => checked ?? []);
    const inspection = await db.read((sql) => inspect(sql, exports, pace));
    await savePick(db, inspection, [{ answer: 'allTime' }], now, pace);
  }
}
