import { receiveFiles } from '../src/platform/incoming';
import { holdPick } from '../src/platform/waitingPick';

/** Sees every link that the system opens the app with. A file leads to the Import screen. */
export function redirectSystemPath({ path }: { path: string }): string {
  const pick = receiveFiles(path);

  return pick ? `/import?ticket=${holdPick(pick)}` : path;
}
