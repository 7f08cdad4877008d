// The one decision on a pick. The check report shows it, and saving carries it out.
import { judgeInOrder } from '../history/coverage';
import { decide, place, withAnswers, type Answers, type Decision, type Order, type Placed } from './decision';
import type { Inspected, Inspection } from './inspect';

/** An export with a `blocker` is not saved, and is judged as if it stood alone. */
export type PickDecision = Decision & { blocker: Inspected['objection'] };

export type Review = {
  /** One for each inspected export. */
  decisions: PickDecision[];
  /** The stored exports and the new ones, as they will stand. */
  ordered: Placed[];
  canSave: boolean;
};

const NO_ORDER: Order = { places: [], position: null };

function asPlaced({ checked, outline }: Inspected, id: number, now: number): Placed {
  const { facts, sideLists } = checked;
  return {
    ...facts,
    id,
    outline,
    exportedAt: facts.fileDate,
    importedAt: now,
    dateSet: false,
    answer: null,
    unfollowsKeptAfter: sideLists.unfollowed.whole ? 0 : null,
  };
}

/** `answers` belong to the inspected exports, by index. */
export function review({ stored, exports }: Inspection, answers: Answers[], now: number): Review {
  const firstId = Math.max(0, ...stored.map(({ id }) => id)) + 1;
  let ordered: Placed[] = stored;

  const placings = exports.map((inspected, i) => {
    const given = answers[i] ?? {};
    const current = withAnswers(asPlaced(inspected, firstId + i, now), given, now);
    const isOverruled = inspected.objection === 'other-account' && given.overruled;
    const blocker = isOverruled ? null : inspected.objection;

    if (blocker) {
      return { current, blocker, order: NO_ORDER };
    }

    const placing = place(ordered, current, given.position);
    ordered = placing.ordered;
    return { current, blocker, order: placing.order };
  });

  const allJudged = judgeInOrder(ordered);

  const decisions = placings.map(({ current, blocker, order }) => {
    const judged = allJudged.find(({ id }) => id === current.id) ?? judgeInOrder([current])[0];
    return { ...decide(judged, order), blocker };
  });

  const accepted = decisions.filter(({ blocker }) => !blocker);
  return { decisions, ordered, canSave: accepted.length > 0 && !accepted.some(({ waiting }) => waiting) };
}
