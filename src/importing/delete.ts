import type { Database } from '../storage/database';
import { dropUnexplaining } from '../storage/record/ownActions';
import { removeLists } from '../storage/record/runs';
import { readSnapshots, removeSnapshot } from '../storage/record/snapshots';
import type { Pace } from '../utils/pace';
import { replay } from './replay';

/** Leaves the history as if the export had never been imported. */
export function deleteSnapshot(db: Database, id: number, pace: Pace): Promise<void> {
  return db.write(async (sql) => {
    const stored = await readSnapshots(sql);
    const snapshot = stored.find((each) => each.id === id);

    if (!snapshot) {
      return;
    }

    await removeLists(sql, snapshot.position, stored.length, pace.share(0, 0.1));
    await removeSnapshot(sql, snapshot.position);
    await dropUnexplaining(sql, 0);
    await replay(sql, pace.share(0.1, 1));
  });
}
