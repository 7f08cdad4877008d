import { readExport } from './readExport';
import type { PickedFile, Reading } from './types';

export async function readPick(
  pick: PickedFile[],
  options: Parameters<typeof readExport>[1],
): Promise<Reading[]> {
  return [await readExport(pick, options)];
}
