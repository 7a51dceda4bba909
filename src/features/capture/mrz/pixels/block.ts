'worklet';

import type { Pixels } from '@/lib/pixels';
import type { Point } from '@/lib/textLines';

import { type Cell, classify } from './classify';
import { moved, rowAt } from './geometry';
import type { Place } from './patch';
import { placeIn, type Row } from './traceRows';

/** Rows that lie one below another. Each cell is classified once, when it is first asked for. */
export interface Block {
  placeAt(line: number, column: number): Place;
  cellAt(line: number, column: number): Cell;
}

export function blockOf(pixels: Pixels, rows: Row[]): Block {
  const cells = rows.map(() => new Map<number, Cell>());

  // Characters lean and shrink as the way from the first row to the last does.
  function depthAt(column: number): Point {
    const top = rowAt(rows[0].anchors, column).centre;
    return moved(rowAt(rows[rows.length - 1].anchors, column).centre, top, -1);
  }

  function shareOfDepth(row: Row): number {
    const { column } = row.anchors[row.anchors.length >> 1];
    const [{ down }, depth] = [placeIn(row, column), depthAt(column)];
    return (down.x ** 2 + down.y ** 2) / (down.x * depth.x + down.y * depth.y);
  }
  // The network measures by digits, which are taller than letters and fillers.
  const digitsShare = Math.max(...rows.map(shareOfDepth));

  function placeAt(line: number, column: number): Place {
    const { centre, across } = rowAt(rows[line].anchors, column);
    const { x, y } = depthAt(column);
    return { centre, across, down: { x: x * digitsShare, y: y * digitsShare } };
  }

  function cellAt(line: number, column: number): Cell {
    const cell = cells[line].get(column) ?? classify(pixels, placeAt(line, column));
    cells[line].set(column, cell);
    return cell;
  }

  return { placeAt, cellAt };
}
