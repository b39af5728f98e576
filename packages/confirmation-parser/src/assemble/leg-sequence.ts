import { insertRanked, type Leg } from './legs';

/** A linked list that ends with `leg`. */
interface Sequence<TLeg> {
  leg: TLeg;
  layout: number;
  previous: Sequence<TLeg> | undefined;
  score: number;
}

const SAME_LAYOUT_SCORE = 2.5;
const MAX_EXTENSION_COUNT = 8;
const MAX_SEQUENCE_COUNT = 48;

/** One decimal digit for each other part of `leg`: the number of its times that precede that part. */
function getLayout({ departure, arrival = departure, origin, destination, number = departure }: Leg): number {
  return [origin, destination, number].reduce(
    (layout, { start }) => 10 * layout + Number(departure.start < start) + Number(arrival.start < start),
    0,
  );
}

function canFollow(previous: Leg, leg: Leg): boolean {
  return (
    leg.departure.start > (previous.arrival ?? previous.departure).start &&
    leg.origin.start >= previous.destination.start
  );
}

/** The bonus for repeating a layout is at most the leg's own score, so that it does not promote weak legs. */
function findBestExtension<TLeg extends Leg>(sequences: Sequence<TLeg>[], leg: TLeg): Sequence<TLeg> {
  const layout = getLayout(leg);
  const bonus = Math.min(SAME_LAYOUT_SCORE, leg.score);
  let best: Sequence<TLeg> = { leg, layout, previous: undefined, score: leg.score };
  for (const previous of sequences) {
    // The best of `sequences` come first.
    if (previous.score + leg.score + bonus <= best.score) break;
    const score = previous.score + leg.score + (previous.layout === layout ? bonus : 0);
    if (score > best.score && canFollow(previous.leg, leg)) best = { leg, layout, previous, score };
  }
  return best;
}

/**
 * Takes at most one leg of each group, so that the legs follow each other in the text, preferably in one layout, and
 * have the highest total score. A value between two legs thus goes to the one that needs it, without any template.
 */
export function selectLegSequence<TLeg extends Leg>(groups: TLeg[][]): TLeg[] {
  const sequences: Sequence<TLeg>[] = [];
  for (const group of groups) {
    const extensions: Sequence<TLeg>[] = [];
    for (const leg of group) insertRanked(extensions, findBestExtension(sequences, leg), MAX_EXTENSION_COUNT);
    for (const extension of extensions) insertRanked(sequences, extension, MAX_SEQUENCE_COUNT);
  }
  const legs: TLeg[] = [];
  for (let sequence = sequences[0]; sequence; sequence = sequence.previous) legs.push(sequence.leg);
  return legs.reverse();
}
