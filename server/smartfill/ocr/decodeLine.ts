export interface DecodedLine {
  text: string;
  /** For each character, from 0 to 1. */
  certainties: number[];
}

type Decoder = (chances: Float32Array) => DecodedLine;

const BLANK = 0;
const LAST_LATIN = '\u024f';
// The model learned mostly from Chinese, and seldom ranks a space first.
const SPACE_CHANCE = 0.02;
const CLEAR_SPACE_CHANCE = 0.1;
const FAINT_SPACE_CERTAINTY = 0.8;

/**
 * The model gives, for each step along a line, the chance of a blank, of each character in its
 * dictionary, and of a space. The decoder takes the likeliest Latin character at each step.
 */
export function createDecoder(dictionary: string): Decoder {
  const characters = ['', ...dictionary.replace(/\n$/, '').split('\n'), ' '];
  const space = characters.length - 1;
  const latin = [...characters.keys()].filter(
    (index) => index !== BLANK && index !== space && characters[index] <= LAST_LATIN,
  );

  return (chances) => {
    let text = '';
    const certainties: number[] = [];
    let previous = BLANK;
    for (let start = 0; start < chances.length; start += characters.length) {
      const step = chances.subarray(start, start + characters.length);
      const likeliest = latin.reduce((best, index) => (step[index] > step[best] ? index : best));
      const current = step[likeliest] > step[BLANK] + step[space] ? likeliest : BLANK;
      if (current === BLANK) {
        if (step[space] > SPACE_CHANCE && /\S$/.test(text)) {
          text += ' ';
          certainties.push(step[space] > CLEAR_SPACE_CHANCE ? 1 : FAINT_SPACE_CERTAINTY);
        }
      } else if (current === previous) {
        certainties.push(Math.max(certainties.pop() ?? 0, step[current]));
      } else {
        text += characters[current];
        certainties.push(step[current]);
      }
      previous = current;
    }
    return { text: text.trimEnd(), certainties: certainties.slice(0, text.trimEnd().length) };
  };
}
