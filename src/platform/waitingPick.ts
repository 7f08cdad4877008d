import type { FilePick } from './picker';

// Open files cannot travel in a route's parameters, so a pick waits here and its ticket travels.
let waiting: { ticket: string; pick: Promise<FilePick> } | null = null;
let ticketCount = 0;

/** Returns the ticket for `takePick`. An earlier pick that was never taken is discarded. */
export function holdPick(pick: FilePick | Promise<FilePick>): string {
  void waiting?.pick.then((earlier) => earlier.discard());
  waiting = { ticket: String(++ticketCount), pick: Promise.resolve(pick) };

  return waiting.ticket;
}

export function takePick(ticket: string | undefined): Promise<FilePick> | null {
  if (!waiting || waiting.ticket !== ticket) {
    return null;
  }

  const { pick } = waiting;
  waiting = null;

  return pick;
}
