import type { DecodedLine } from './decodeLine';

const SURE = 0.85;
const HOPELESS = 0.6;
// Longer lines are labels and sentences, in which a wrong letter does no harm.
const LONGEST_VALUE = 24;

export function doubtsIn({ certainties }: DecodedLine): number[] {
  return [...certainties.keys()].filter((place) => certainties[place] < SURE);
}

function meanCertainty({ certainties }: DecodedLine): number {
  return certainties.reduce((sum, certainty) => sum + certainty / certainties.length, 0);
}

export function deservesSecondLook(line: DecodedLine): boolean {
  const isDoubtful = doubtsIn(line).some((place) => /\w/.test(line.text[place]));
  return isDoubtful && line.text.length <= LONGEST_VALUE && meanCertainty(line) > HOPELESS;
}

/** The surer of two readings of a line, with a doubt where they first differ. */
export function betterOf(first: DecodedLine, second: DecodedLine): DecodedLine {
  const [better, other] = [first, second].sort((a, b) => meanCertainty(b) - meanCertainty(a));
  const others = other.text.match(/\w/g) ?? [];
  const disputed = [...better.text.matchAll(/\w/g)].find(
    ([character], count) => character !== others[count],
  );
  return {
    text: better.text,
    certainties: better.certainties.map((certainty, place) =>
      place === disputed?.index ? 0 : certainty,
    ),
  };
}
