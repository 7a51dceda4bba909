import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { listDocuments } from '@/features/documents';
import { turnOnLock } from '@/features/lock/services/lockStorage';
import { lightColors } from '@/shared/theme';
import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { storeDocuments } from '@test/builders';
import { showCamera, showFrame, specimenRows } from '@test/camera';
import { photoOf, sceneIn } from '@test/fakes/capture';
import { createTestServices, type TestServices } from '@test/services';

const PASSPORT = specimenRows('td3.jpg');
const WITH_GLARE = PASSPORT.map((row) => row.replace('<YUKI', '<Y**I'));

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

const camera = () => screen.queryByTestId('camera', { includeHiddenElements: true });

describe('scanning', () => {
  beforeEach(() => launchApp(services, '/scan'));

  it('captures by itself, with one haptic tap, once two frames agree', async () => {
    await showCamera(services, PASSPORT);

    expect(screen.getByLabelText('Document number')).toHaveDisplayValue('09HG29079');
    expect(services.system.hapticTaps).toBe(1);
  });

  it('saves the photo sealed, and leaves no plain copy', async () => {
    await showCamera(services, PASSPORT);
    await tap('Save');

    const [{ images }] = await listDocuments(services.database);
    expect(sceneIn(await services.files.read(images[0]))).toEqual({ rows: PASSPORT });
    expect(services.tempFiles.stored.size).toBe(0);
  });

  it('suggests the issue date from the printed page, in amber', async () => {
    await showCamera(services, PASSPORT);

    expect(screen.getByText('9 Nov 2021')).toBeOnTheScreen();
    expect(screen.getByText(/^Taken from the printed page/)).toHaveStyle({
      color: lightColors.expiring,
    });
  });

  it('stores the photo upright when the page was upside down', async () => {
    await showCamera(services, PASSPORT, { degrees: 180 });

    expect(services.photos.edits.at(-1)).toMatchObject({ rotate: 180 });
  });

  it('outlines the zone that it sees', async () => {
    await showFrame(services, PASSPORT);

    expect(screen.getByTestId('zone-outline', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('says that glare is in the way', async () => {
    await showCamera(services, WITH_GLARE);

    expect(screen.getByText('Tilt away from the glare')).toBeOnTheScreen();
  });

  it('lets the user take a reading that is still in doubt after 3 seconds', async () => {
    await showCamera(services, WITH_GLARE);
    await showCamera(services, WITH_GLARE);

    await tap('Use this reading');

    expect(screen.getByLabelText('Given names')).toHaveStyle({ borderColor: lightColors.expiring });
  });

  it('ignores a document outside the frame', async () => {
    await showCamera(services, PASSPORT, { shiftY: 700 });

    expect(screen.getByText('Fit the page in the frame')).toBeOnTheScreen();
  });

  it('suggests the shutter after 10 seconds without a reading', () => {
    act(() => jest.advanceTimersByTime(10_000));

    expect(screen.getByText('Not reading? Take the photo yourself')).toBeOnTheScreen();
  });

  it('reads the photo when the shutter is pressed', async () => {
    services.cameras.scene = { rows: PASSPORT };

    await tap('Take photo');

    expect(screen.getByLabelText('Document number')).toHaveDisplayValue('09HG29079');
  });

  it('scans again after a photo that showed no zone', async () => {
    await tap('Take photo');
    await tap('Try again');
    await showCamera(services, PASSPORT);

    expect(screen).toHavePathname('/review');
  });

  it('keeps the reading when the photo fails', async () => {
    services.cameras.scene = null;

    await showCamera(services, PASSPORT);

    expect(screen.getByLabelText('Document number')).toHaveDisplayValue('09HG29079');
    expect(screen.getByText(/the photo couldn’t be kept/)).toBeOnTheScreen();
  });

  it('returns to the camera when the photo picker is cancelled', async () => {
    await tap('Import photo');

    expect(camera()).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  it('lights the torch', async () => {
    await launchApp(services, '/scan');

    await tap('Flashlight', 'switch');

    expect(camera()).toHaveProp('isTorchOn', true);
  });

  it('has no flashlight switch without a torch', async () => {
    services.cameras.hasTorch = false;
    await launchApp(services, '/scan');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('stops under another screen', async () => {
    await launchApp(services, '/scan');

    act(() => router.push('/privacy'));
    await settle();

    expect(camera()).toBeNull();
  });

  it('stops in the background', async () => {
    await launchApp(services, '/scan');

    act(() => services.lifecycle.become('background'));

    expect(camera()).toBeNull();
  });

  it('comes back from the background with the torch off', async () => {
    await launchApp(services, '/scan');
    await tap('Flashlight', 'switch');

    await leaveAppFor(services, 5000);

    expect(camera()).toHaveProp('isTorchOn', false);
  });

  it('stays off behind the lock screen', async () => {
    await turnOnLock(services, '2468');
    await launchApp(services, '/scan');
    for (const key of '2468') await tap(key);
    expect(camera()).toBeOnTheScreen();

    await leaveAppFor(services, 90_000);

    expect(camera()).toBeNull();
  });

  it('can be started again after it fails', async () => {
    await launchApp(services, '/scan');

    fireEvent(camera()!, 'fail');
    expect(screen.getByText('The camera stopped')).toBeOnTheScreen();
    await tap('Try again');

    expect(camera()).toBeOnTheScreen();
  });

  it('is said to be missing on a device that has none', async () => {
    services.cameras.access = 'noCamera';
    await launchApp(services, '/scan');

    expect(screen.getByText('No camera found')).toBeOnTheScreen();
  });
});

describe('without permission', () => {
  beforeEach(async () => {
    services.cameras.access = 'denied';
    await launchApp(services, '/scan');
  });

  it('opens Settings', async () => {
    await tap('Open Settings');

    expect(services.system.settingsOpened).toBe(1);
  });

  it('starts the camera on return from Settings, without asking again', async () => {
    services.cameras.access = 'granted';

    await leaveAppFor(services, 5000);

    expect(camera()).toBeOnTheScreen();
    expect(services.cameras.timesAsked).toBe(1);
  });

  it('imports a photo instead', async () => {
    services.photos.willPick(photoOf({ rows: PASSPORT }));

    await tap('Import photo');

    expect(screen.getByLabelText('Document number')).toHaveDisplayValue('09HG29079');
  });
});

it.each(['/scan', '/import-photo', '/smart-fill'])(
  'leads from a link to %s to the Paywall with 10 documents on Free',
  async (url) => {
    await storeDocuments(services, 10);
    const pick = jest.spyOn(services.photos, 'pick');

    await launchApp(services, url);

    expect(screen).toHavePathnameWithParams('/paywall?reason=documents');
    expect(services.cameras.timesAsked).toBe(0);
    expect(pick).not.toHaveBeenCalled();
  },
);
