/** An SVG path of `count` fillers (<<<), spread over `width` from `left`, centred on `y`. */
export function chevronRow(left: number, y: number, width: number, count: number): string {
  const step = width / count;
  const [reach, rise] = [step / 2, step / 3];
  return Array.from(
    { length: count },
    (_, index) => `M${left + index * step + reach} ${y - rise}l${-reach} ${rise} ${reach} ${rise}`,
  ).join('');
}
