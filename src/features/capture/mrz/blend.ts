import { align } from './align';
import { likeliestCharacter, readingsOf, swapCosts } from './lookAlikes';
import { costOverFrames, rank, type Ranked } from './ranking';

// A text that costs this much more than the best one cannot win, whatever else speaks for it.
const MAX_HANDICAP = 10;

/** For each position of the pattern, the characters that the texts show there. */
export function toColumns(pattern: string, texts: string[]): string[][] {
  const aligned = texts.map((text) => align(pattern, text).map((index) => text.charAt(index)));
  return [...pattern].map((_, position) => aligned.map((row) => row[position]).filter(Boolean));
}

function optionsAt(symbol: string, column: string[]): Ranked<string>[] {
  if (column.length === 0) return [{ value: likeliestCharacter(symbol, '<'), cost: 0 }];
  const readings = [...new Set(column)].flatMap((seen) => readingsOf(symbol, seen));
  return rank(readings, (character) =>
    costOverFrames(column, (seen) => swapCosts(character)[seen.charCodeAt(0)]),
  );
}

/** Votes position by position, among the characters seen and their look-alikes. Best text first. */
export function blend(pattern: string, columns: string[][], count: number): string[] {
  let texts: Ranked<string>[] = [{ value: '', cost: 0 }];
  columns.forEach((column, position) => {
    const options = optionsAt(pattern[position], column);
    const longer: Ranked<string>[] = [];
    const limit = texts.length < count ? MAX_HANDICAP : texts[count - 1].cost;
    for (const option of options) {
      for (const text of texts) {
        const cost = text.cost + (option.cost - options[0].cost);
        if (cost > limit) break;
        longer.push({ value: text.value + option.value, cost });
      }
    }
    texts = longer.sort((a, b) => a.cost - b.cost).slice(0, count);
  });
  return texts.map(({ value }) => value);
}

/** Whether each character of `text` is the plain reading of something seen at its position. */
export function wasSeen(text: string, pattern: string, columns: string[][]): boolean {
  return columns.every((column, position) =>
    column.length === 0
      ? text[position] === '<'
      : column.some((seen) => likeliestCharacter(pattern[position], seen) === text[position]),
  );
}
