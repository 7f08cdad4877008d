import type { Random } from '../utils/random';

const WORDS =
  'amber birch cedar dune ember fern glade hazel iris juniper kelp lark moss nectar opal pine quill reed sage tide'.split(
    ' ',
  );
const THINGS =
  'otter heron studio bakes travels films garden runs sketch notes fox cycles pottery lens radio'.split(' ');

/** Returns a function that never gives the same name twice. */
export function nameInventor(random: Random): () => string {
  const used = new Set<string>();
  const pick = (from: string[] | string): string => from[random(from.length)];

  return () => {
    let name = `${pick(WORDS)}${pick('._')}${pick(THINGS)}`;

    while (used.has(name)) {
      name += random(10);
    }

    used.add(name);
    return name;
  };
}
