import { noPairs, type FollowList, type ListName, type Pairs } from '../exports/types';
import { inBatches, type Pace } from '../utils/pace';
import type { Delta } from './types';

/** Compares one list of an export with the same list of another, which is shown to it in batches. */
export class ListComparison {
  private readonly dropped = noPairs();
  private readonly kept: Uint8Array;

  constructor(private readonly current: FollowList) {
    this.kept = new Uint8Array(current.names.length);
  }

  /** Returns the indexes in the batch of the pairs that the current list has dropped. */
  see({ names, seconds }: Pairs): number[] {
    const { kept, dropped } = this;
    const { indexOf, seconds: currentSeconds } = this.current;
    const droppedIndexes: number[] = [];

    for (let i = 0; i < names.length; i++) {
      const index = indexOf.get(names[i]);

      if (index !== undefined && currentSeconds[index] === seconds[i]) {
        kept[index] = 1;
      } else {
        droppedIndexes.push(i);
        dropped.names.push(names[i]);
        dropped.seconds.push(seconds[i]);
      }
    }

    return droppedIndexes;
  }

  async finish(pace: Pace): Promise<Delta[ListName]> {
    const { kept, current, dropped } = this;
    const added = noPairs();

    await inBatches(kept.length, pace, (from, to) => {
      const batch = kept.subarray(from, to);

      for (let i = batch.indexOf(0); i !== -1; i = batch.indexOf(0, i + 1)) {
        added.names.push(current.names[from + i]);
        added.seconds.push(current.seconds[from + i]);
      }
    });

    return { dropped, added };
  }
}

export async function compareLists(other: Pairs, current: FollowList, pace: Pace): Promise<Delta[ListName]> {
  const comparison = new ListComparison(current);

  await inBatches(other.names.length, pace, (from, to) =>
    comparison.see({ names: other.names.slice(from, to), seconds: other.seconds.slice(from, to) }),
  );

  return comparison.finish(pace);
}
