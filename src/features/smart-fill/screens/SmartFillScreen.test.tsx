import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { listDocuments } from '@/features/documents';
import { launchApp, tap } from '@test/app';
import { photoOf, type Scene, sceneIn } from '@test/fakes/capture';
import { LICENCE_BACK, LICENCE_BARCODE, LICENCE_FRONT } from '@test/licence';
import { createTestServices, type TestServices } from '@test/services';

import { allowsCloud } from '../services/cloudFill';

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
  services.network.apiUrl = 'https://cloud.test';
  globalThis.fetch = jest.fn(async () => ({ ok: false, status: 503 }));
});

async function takePhoto(scene: Scene | null) {
  services.cameras.scene = scene;
  await tap('Take photo');
}

async function pickPhoto(side: string, scene: Scene) {
  services.photos.willPick(photoOf(scene));
  await tap(`Choose the ${side} from photos`);
}

describe('with the camera', () => {
  beforeEach(async () => {
    await launchApp(services, '/smart-fill');
    await tap('Photograph the front');
  });

  it('saves the front and the back, in that order', async () => {
    await takePhoto(LICENCE_FRONT);
    await takePhoto(LICENCE_BACK);
    await tap('Fill in the details');
    await tap('Save');

    const [document] = await listDocuments(services.database);
    const photos = await Promise.all(document.images.map((name) => services.files.read(name)));
    expect(document).toMatchObject({ number: 'A4827315', source: 'smartfill' });
    expect(photos.map(sceneIn)).toEqual([LICENCE_FRONT, LICENCE_BACK]);
  });

  it('uses a barcode that only the live view could read', async () => {
    await takePhoto(LICENCE_FRONT);
    fireEvent(screen.getByTestId('camera'), 'barcode', LICENCE_BARCODE);
    await takePhoto({ rows: [] });
    await tap('Fill in the details');

    expect(screen.getByLabelText('Given names')).toHaveDisplayValue('MAYA ELENA');
  });

  it('asks for the other side when the barcode came first', async () => {
    fireEvent(screen.getByTestId('camera'), 'barcode', LICENCE_BARCODE);
    await takePhoto(LICENCE_BACK);

    fireEvent(screen.getByTestId('camera'), 'barcode', LICENCE_BARCODE);

    expect(screen.getByText('Now turn it over')).toBeOnTheScreen();
  });

  it('lets the back be skipped', async () => {
    await takePhoto(LICENCE_FRONT);
    await tap('Skip the back');
    await tap('Fill in the details');

    expect(screen.getByLabelText('Given names')).toHaveDisplayValue('MAYA');
  });

  it('stays on the front when its photo fails', async () => {
    await takePhoto(null);

    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
    expect(screen.getByText('Front of the card')).toBeOnTheScreen();
  });
});

it('closes only the camera on Android’s back button', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await launchApp(services, '/smart-fill');
  await tap('Photograph the front');
  await takePhoto(LICENCE_FRONT);

  const [, pressBack] = listen.mock.lastCall;
  await act(async () => pressBack());

  expect(await screen.findByLabelText('Photo of the front')).toBeOnTheScreen();
});

describe('from photos', () => {
  beforeEach(() => launchApp(services, '/smart-fill'));

  it('reads both sides without asking for the camera', async () => {
    await pickPhoto('front', LICENCE_FRONT);
    await pickPhoto('back', LICENCE_BACK);
    await tap('Fill in the details');

    expect(screen.getByLabelText('Given names')).toHaveDisplayValue('MAYA ELENA');
    expect(services.cameras.timesAsked).toBe(0);
  });

  it('sends nothing while the private cloud is off', async () => {
    await pickPhoto('front', LICENCE_FRONT);
    await tap('Fill in the details');

    expect(screen).toHavePathname('/review');
    expect(fetch).not.toHaveBeenCalled();
  });

  it('needs a front again once it is removed', async () => {
    await pickPhoto('front', LICENCE_FRONT);
    await pickPhoto('back', LICENCE_BACK);

    await tap('Remove the front');

    expect(screen.queryByText('Fill in the details')).toBeNull();
  });

  it('asks before a photo is discarded', async () => {
    await pickPhoto('front', LICENCE_FRONT);

    await tap('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('the private cloud', () => {
  it('is turned on in Settings, which says what is sent', async () => {
    await launchApp(services, '/settings');

    await tap(/^Smart fill/);
    await tap(/Sends the card’s photos to Stampfold’s server/, 'radio');

    expect(await allowsCloud.read(services.secrets)).toBe(true);
  });

  it('is not offered by a build with no server', async () => {
    services.network.apiUrl = null;
    await launchApp(services, '/settings');

    await tap(/^Smart fill/);

    expect(screen.queryByText('Allow private cloud')).toBeNull();
  });

  it('is announced before any photo is taken', async () => {
    await allowsCloud.write(services.secrets, true);

    await launchApp(services, '/smart-fill');

    expect(screen.getByText(/^The photos are sent/)).toBeOnTheScreen();
  });

  it('gives way to the phone when it refuses, and Review says so', async () => {
    await allowsCloud.write(services.secrets, true);
    await launchApp(services, '/smart-fill');

    await pickPhoto('front', LICENCE_FRONT);
    await tap('Fill in the details');

    expect(screen.getByLabelText('Document number')).toHaveDisplayValue('A4827315');
    expect(screen.getByText(/was read on your phone/)).toBeOnTheScreen();
  });
});

it('starts from a photo in which the Scanner found no zone', async () => {
  const photo = await services.files.save(photoOf(LICENCE_FRONT));
  await launchApp(services, `/smart-fill?photo=${photo}`);

  await screen.findByLabelText('Remove the front');
  await tap('Fill in the details');

  expect(screen.getByLabelText('Surname')).toHaveDisplayValue('RIVERA');
});

it('says at once that a photo shows no text', async () => {
  await launchApp(services, '/smart-fill');

  await pickPhoto('front', { rows: [] });

  expect(await screen.findByText(/^No text was found in this photo/)).toBeOnTheScreen();
});
