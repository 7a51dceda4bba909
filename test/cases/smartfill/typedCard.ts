import { parseMrz } from '@/features/capture/headless';
import { extractFields } from '@/features/smart-fill/extract';

export const TODAY = '2027-01-07';

/** A side typed as it is laid out. Two spaces part one OCR line from the next in its row. */
export function typedSide(layout: string, barcodes: string[] = []) {
  const lines = layout.split('\n').flatMap((row, index) =>
    [...row.matchAll(/\S+( \S+)*/g)].map((cell) => ({
      text: cell[0],
      box: { left: cell.index * 10, top: index * 28, width: cell[0].length * 10, height: 20 },
    })),
  );
  const zoneRows = lines.map(({ text }) => text).filter((text) => text.includes('<<'));
  return { lines, barcodes, zone: parseMrz(zoneRows, TODAY) };
}

export function readTypedCard(front: string, back = '', barcodes: string[] = []) {
  return extractFields([typedSide(front), typedSide(back, barcodes)], TODAY);
}
