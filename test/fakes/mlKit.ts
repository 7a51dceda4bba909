/** What the OCR library gives for one line. The corners run clockwise from the line's start. */
export function recognised(lineText: string, corners: number[][]) {
  const lineCornerPoints = corners.map(([x, y]) => ({ x, y }));
  return { resultText: lineText, blocks: [{ lines: [{ lineText, lineCornerPoints }] }] };
}
