// Where one export goes among the others, and what the user must still say about it.
import { clampExportDate } from '../exports/exportDate';
import { needsAnswer } from '../history/coverage';
import { datesInOrder, positionByDate, possiblePositions } from '../history/order';
import type { Choices, Coverage, Outline, Snapshot } from '../history/types';
import { warningsOf, type Warning } from '../history/warnings';

/** What the user has said so far. `position` counts among the other exports, and `overruled` is "Import anyway". */
export type Answers = Partial<Omit<Choices, 'dateSet'>> & { position?: number; overruled?: boolean };

/** An export that is stored or about to be. */
export type Placed = Omit<Snapshot, 'position'> & { outline: Outline };

/** A position that an export may take, with the dates of its neighbours there. */
export type Place = { position: number; after: number | null; before: number | null };

/** `places` is empty where the files settle the order. `position` is null until the user has chosen one. */
export type Order = { places: Place[]; position: number | null };

export type Decision = {
  judged: Placed & Coverage;
  warnings: Warning[];
  order: Order;
  /** Save waits until every question has its answer. */
  waiting: boolean;
};

export function withAnswers(
  placed: Placed,
  { exportedAt, answer = placed.answer }: Answers,
  now: number,
): Placed {
  if (exportedAt === undefined) {
    return { ...placed, answer };
  }

  return { ...placed, answer, exportedAt: clampExportDate(exportedAt, placed, now), dateSet: true };
}

/** Returns all the exports in order. Without the user's choice, the dates decide. */
export function place(
  others: Placed[],
  current: Placed,
  chosen: number | undefined,
): { ordered: Placed[]; order: Order } {
  const positions = possiblePositions(others, current);
  const isOpen = positions.length > 1;
  const position = positions.find((each) => isOpen && each === chosen) ?? null;

  const places = positions.map((each) => ({
    position: each,
    after: others[each - 2]?.exportedAt ?? null,
    before: others[each - 1]?.exportedAt ?? null,
  }));

  const ordered = [...others];
  ordered.splice((position ?? positionByDate(others, current.exportedAt)) - 1, 0, current);
  const dates = position === null ? [] : datesInOrder(ordered);

  return {
    ordered: ordered.map((each, i) => ({ ...each, exportedAt: dates[i] ?? each.exportedAt })),
    order: { places: isOpen ? places : [], position },
  };
}

export function decide(judged: Placed & Coverage, order: Order): Decision {
  const orderIsOpen = order.places.length > 0 && order.position === null;
  return { judged, warnings: warningsOf(judged), order, waiting: orderIsOpen || needsAnswer(judged) };
}
