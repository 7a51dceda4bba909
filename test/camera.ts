import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './app';
import specimens from './cases/mrz/specimens/truth.json';
import { linesOf } from './fakes/capture';
import type { TestServices } from './services';

/** A specimen's printed rows, then its machine-readable ones. */
export function specimenRows(file: string) {
  const { frames, mrz } = specimens.find((specimen) => specimen.file === file)!;
  return [...frames[0].slice(0, -mrz.length), ...mrz];
}

/** A second later, the Scanner's camera sees these rows: filling its window unless told where. */
export async function showCamera(
  services: TestServices,
  rows: string[],
  place: { left?: number; top?: number; width?: number } = {},
) {
  services.clock.advance(1000);
  services.cameras.scene &&= { rows };
  const lines = linesOf(rows, { top: 690, ...place });
  fireEvent(screen.getByTestId('camera'), 'text', { lines, width: 1080, height: 1920 });
  await settle();
}

export async function holdBeforeCamera(services: TestServices, rows: string[], seconds: number) {
  for (let second = 0; second <= seconds; second += 1) {
    await showCamera(services, rows, { left: 140 + second });
  }
}
