export type BackupProblem =
  'not-a-backup' | 'newer-version' | 'cut-off' | 'damaged' | 'wrong-password' | 'unreadable';

export class BackupRefused extends Error {
  constructor(readonly problem: BackupProblem) {
    super(problem);
  }
}

export function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new BackupRefused('damaged');
  }
}
