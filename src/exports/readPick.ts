import { findLists, type ListFile } from './findLists';
import { guessContents } from './paths';
import { Blocked, type Problem } from './problems';
import { readExport, type ReadOptions } from './readExport';
import { splitPick } from './splitPick';
import { perList, type PickedFile, type Reading } from './types';

const FINDING_SHARE = 0.05;

function blockedReading(fileName: string, blocker: Problem): Reading {
  return { fileName, parts: perList(() => []), format: null, blocker };
}

function isSameExport({ checked: a }: Reading, { checked: b }: Reading): boolean {
  return !!a && !!b && a.facts.fileHash === b.facts.fileHash && a.facts.fileDate === b.facts.fileDate;
}

function oldestFirst(readings: Reading[]): Reading[] {
  const dateOf = ({ checked }: Reading): number => checked?.facts.fileDate ?? Number.MAX_SAFE_INTEGER;
  return readings.sort((a, b) => dateOf(a) - dateOf(b));
}

/**
 * Turns one pick into a reading for each export in it: oldest first, then the blocked ones. There is always
 * at least one. Rejects only when cancelled.
 */
export async function readPick(pick: PickedFile[], options: ReadOptions): Promise<Reading[]> {
  const finding = options.pace.share(0, FINDING_SHARE);
  const found: ListFile[][] = [];
  const somePaths: string[] = [];
  const refused: Reading[] = [];

  for (const [index, picked] of pick.entries()) {
    try {
      const pace = finding.share(index / pick.length, (index + 1) / pick.length);
      const inFile = await findLists(picked, pick.length === 1, pace);
      found.push(inFile.files);
      somePaths.push(...inFile.somePaths);
    } catch (error) {
      if (!(error instanceof Blocked)) {
        throw error;
      }

      refused.push(blockedReading(picked.name, error.problem));
    }
  }

  // Without a renamed list, the other loose files may be half an export, or an older one.
  const looseAreInDoubt = refused.some(({ blocker }) => blocker?.kind === 'renamed-list');
  const exports = splitPick(found).filter(([file]) => file.entry || !looseAreInDoubt);
  const readings: Reading[] = [];

  for (const [index, files] of exports.entries()) {
    const pace = options.pace
      .share(FINDING_SHARE, 1)
      .share(index / exports.length, (index + 1) / exports.length);
    const reading = await readExport(files, refused.length > 0, { ...options, pace });

    if (!readings.some((other) => isSameExport(other, reading))) {
      readings.push(reading);
    }
  }

  if (readings.length + refused.length === 0) {
    const fileNames = pick.map((file) => file.name);
    return [blockedReading(fileNames[0] ?? '', { kind: guessContents(fileNames, somePaths) })];
  }

  return oldestFirst([...readings, ...refused]);
}
