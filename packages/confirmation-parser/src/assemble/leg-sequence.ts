import { insertRanked, type Leg } from './legs';

/** A linked list that ends with `leg`. */
interface Sequence<TLeg> {
  leg: TLeg;
  previous: Sequence<TLeg> | undefined;
  score: number;
}

const MAX_EXTENSION_COUNT = 8;
const MAX_SEQUENCE_COUNT = 48;

function canFollow(previous: Leg, leg: Leg): boolean {
  return (
    leg.departure.start > (previous.arrival ?? previous.departure).start &&
    leg.origin.start >= previous.destination.start
  );
}

/**
 * Takes at most one leg of each group, so that the legs follow each other in the text and have the highest total
 * score. A value between two legs thus goes to the one that needs it, which makes templates unnecessary.
 */
export function selectLegSequence<TLeg extends Leg>(groups: TLeg[][]): TLeg[] {
  const sequences: Sequence<TLeg>[] = [];
  for (const group of groups) {
    const extensions: Sequence<TLeg>[] = [];
    for (const leg of group.filter(({ score }) => score > 0)) {
      const previous = sequences.find((sequence) => canFollow(sequence.leg, leg));
      insertRanked(
        extensions,
        { leg, previous, score: (previous?.score ?? 0) + leg.score },
        MAX_EXTENSION_COUNT,
      );
    }
    for (const extension of extensions) insertRanked(sequences, extension, MAX_SEQUENCE_COUNT);
  }
  const legs: TLeg[] = [];
  for (let sequence = sequences[0]; sequence; sequence = sequence.previous) legs.push(sequence.leg);
  return legs.reverse();
}
