import { fireEvent, screen } from '@testing-library/react-native';

import { settle } from './app';
import specimens from './cases/mrz/specimens/truth.json';
import { drawZone } from './mrz/drawZone';
import type { TestServices } from './services';

type Pose = Parameters<typeof drawZone>[1];

const FRAME = { width: 1080, height: 1920, pitch: 20 };

/** A specimen's printed rows, then its machine-readable ones. */
export function specimenRows(file: string) {
  const { printed, mrz } = specimens.find((specimen) => specimen.file === file)!;
  return [...printed, ...mrz];
}

/** A second later, the Scanner's camera gives one frame, in which these rows' zone is drawn. */
export async function showFrame(services: TestServices, rows: string[], pose: Pose = {}) {
  services.clock.advance(1000);
  services.cameras.scene &&= { rows };
  const camera = screen.getByTestId('camera');
  const zone = rows.filter((row) => /^\S{30,}$/.test(row));
  fireEvent(camera, 'seen', camera.props.readFrame(drawZone(zone, { ...FRAME, ...pose })));
  await settle();
}

/** Holds a document steady for the two frames that a capture takes. */
export async function showCamera(services: TestServices, rows: string[], pose: Pose = {}) {
  await showFrame(services, rows, pose);
  await showFrame(services, rows, pose);
}
