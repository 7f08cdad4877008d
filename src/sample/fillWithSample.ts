import { readPick } from '../exports/readPick';
import type { PickedFile } from '../exports/types';
import { inspect } from '../importing/inspect';
import { savePick } from '../importing/save';
import type { Database } from '../storage/database';
import type { Sha256 } from '../utils/digest';
import { createPace } from '../utils/pace';
import { DAY, HOUR } from '../utils/time';
import { castAt } from './cast';
import { exportFiles, exportZip } from './inventedExport';
import { listingOf } from './person';
import { Simulation, USUAL_CHANCES, type Profile } from './simulation';

const EXPORTS = 8;
const WEEKS_APART = 2;
const SEED = 7;
const PROFILE: Profile = {
  followers: 380,
  stars: 60,
  ageDays: 2000,
  chances: { ...USUAL_CHANCES, leave: 5, join: 17, rename: 3 },
};

/** Four months of exports. The latest is from noon UTC two days ago, which is the date that its name gives. */
function sampleExports(now: number): PickedFile[] {
  const latest = (Math.floor(now / DAY) - 2) * DAY + 12 * HOUR;
  const simulation = new Simulation(PROFILE, SEED, latest - EXPORTS * WEEKS_APART * 7 * DAY);

  return Array.from({ length: EXPORTS }, () => {
    simulation.advance(WEEKS_APART);
    const people = [...castAt(simulation.now, latest), ...simulation.people];
    return exportZip(exportFiles(listingOf(people, simulation.now)), simulation.now);
  });
}

/** Imports invented exports the way real ones are imported. */
export async function fillWithSample(db: Database, sha256: Sha256, now: number): Promise<void> {
  const pace = createPace();
  const readings = await readPick(sampleExports(now), { sha256, now, pace });
  const exports = readings.flatMap(({ checked }) => checked ?? []);
  const inspection = await db.read((sql) => inspect(sql, exports, pace));
  await savePick(db, inspection, [], now, pace);
}
