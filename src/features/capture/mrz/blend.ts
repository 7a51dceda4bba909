import { align } from './align';
import { likeliestCharacter, readingsOf, swapCosts } from './lookAlikes';
import { byCost, frameWeight, type Ranked } from './ranking';

/** For each position of a pattern, the characters that the frames show there. */
export type Columns = string[];

export interface BlendLimits {
  count: number;
  /** How much more than the best blend another may cost. */
  maxHandicap: number;
}

export function toColumns(pattern: string, texts: string[]): Columns {
  const columns: Columns = new Array(pattern.length).fill('');
  for (const text of texts) {
    align(pattern, text).forEach((index, position) => {
      if (index >= 0) columns[position] += text[index];
    });
  }
  return columns;
}

function optionsAt(symbol: string, column: string): Ranked<string>[] {
  if (column === '') return [{ value: likeliestCharacter(symbol, '<'), cost: 0 }];
  const weight = frameWeight(column.length);
  const options: Ranked<string>[] = [];
  for (let frame = 0; frame < column.length; frame += 1) {
    if (column.indexOf(column[frame]) < frame) continue;
    for (const { value } of readingsOf(symbol, column[frame])) {
      if (frame > 0 && options.some((option) => option.value === value)) continue;
      options.push({ value, cost: columnCost(value, column) * weight });
    }
  }
  return options.sort(byCost);
}

function columnCost(character: string, column: string): number {
  const costs = swapCosts(character);
  let cost = 0;
  for (let frame = 0; frame < column.length; frame += 1) cost += costs[column.charCodeAt(frame)];
  return cost;
}

/** The likeliest character at each position, among those seen and their look-alikes. */
export function vote(pattern: string, columns: Columns): string {
  const winners = columns.map((column, position) => {
    const isUnanimous = column !== '' && column === column[0].repeat(column.length);
    if (isUnanimous) return likeliestCharacter(pattern[position], column[0]);
    return optionsAt(pattern[position], column)[0].value;
  });
  return winners.join('');
}

/** The vote and its runners-up, best first. */
export function blend(
  pattern: string,
  columns: Columns,
  { count, maxHandicap }: BlendLimits,
): string[] {
  const options = columns.map((column, position) => optionsAt(pattern[position], column));
  let texts: Ranked<string>[] = [{ value: options.map((one) => one[0].value).join(''), cost: 0 }];
  options.forEach((here, position) => {
    const limit = texts.length < count ? maxHandicap : texts[count - 1].cost;
    const variants: Ranked<string>[] = [];
    for (const option of here.slice(1)) {
      for (const text of texts) {
        const cost = text.cost + option.cost - here[0].cost;
        if (cost >= limit) break;
        const value = text.value.slice(0, position) + option.value + text.value.slice(position + 1);
        variants.push({ value, cost });
      }
    }
    if (variants.length > 0) texts = texts.concat(variants).sort(byCost).slice(0, count);
  });
  return texts.map(({ value }) => value);
}

/** Whether each character of `text` is the plain reading of something seen at its position. */
export function wasSeen(text: string, pattern: string, columns: Columns): boolean {
  return columns.every((column, position) => {
    if (column === '') return text[position] === '<';
    return (
      column.includes(text[position]) ||
      [...column].some((seen) => likeliestCharacter(pattern[position], seen) === text[position])
    );
  });
}
