/** Each kind has its own message. Several kinds share one of the codes that `analyze` prints. */
const BLOCKER_CODES = {
  'not-an-export': 'not-an-export',
  facebook: 'not-an-export',
  'media-only': 'not-an-export',
  'nested-zip': 'not-an-export',
  'renamed-list': 'not-an-export',
  html: 'html',
  'missing-followers': 'missing-followers',
  'missing-following': 'missing-following',
  'missing-part': 'missing-part',
  'damaged-zip': 'damaged',
  'damaged-json': 'damaged',
  'unsupported-zip': 'damaged',
  unreadable: 'damaged',
  'unknown-layout': 'unknown-layout',
  'several-accounts': 'several-accounts',
  'different-copies': 'several-accounts',
  'too-large': 'too-large',
} as const;

type BlockerKind = keyof typeof BLOCKER_CODES;

export type Problem = { kind: BlockerKind; file?: string };

export function codeOf(problem: Problem): string {
  return BLOCKER_CODES[problem.kind];
}

export class Blocked extends Error {
  readonly problem: Problem;

  constructor(kind: BlockerKind, file?: string) {
    super(kind);
    this.problem = { kind, file };
  }
}
