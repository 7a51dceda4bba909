import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { framingFor } from '@/features/capture/camera/framing';
import { createFrameReader } from '@/features/capture/live/frameReader';
import { readZone } from '@/features/capture/mrz/readZone';
import { drawZone } from '@test/mrz/drawZone';
import { HOLDER, TODAY, zoneLines } from '@test/mrz/zones';
import { onAnotherThread } from '@test/workletRuntime';

import { phoneTempFiles } from '../tempFiles';
import { FrameCamera } from './FrameCamera';

const mockSetTorchMode = jest.fn();
const mockSetZoom = jest.fn();
const mockPhotoOutput = { capturePhoto: jest.fn() };

jest.mock('react-native-vision-camera', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    CommonResolutions: {},
    useCameraDevice: () => ({ hasTorch: true }),
    useFrameOutput: (options) => options,
    usePhotoOutput: () => mockPhotoOutput,
    Camera({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        controller: { setTorchMode: mockSetTorchMode, setZoom: mockSetZoom },
      }));
      return createElement('Camera', { ...props, testID: 'camera' });
    },
  };
});
jest.mock('react-native-worklets', () => require('@test/workletRuntime'));
jest.mock('../tempFiles', () => ({
  phoneTempFiles: new (require('@test/fakes/tempFiles').FakeTempFiles)(),
}));

function mountCamera({ isTorchOn = false } = {}) {
  const props = {
    ref: createRef(),
    onReady: jest.fn(),
    onFail: jest.fn(),
    onSeen: jest.fn(),
    readFrame: createFrameReader(framingFor({ width: 390, height: 844 }, 'page')),
  };
  render(<FrameCamera {...props} isTorchOn={isTorchOn} />);
  return { ...props, outputs: screen.getByTestId('camera').props.outputs };
}

/** A passport as the sensor sees it. Each row of the plane is 64 bytes longer than the frame. */
function aFrame(orientation, degrees) {
  const { data } = drawZone(zoneLines('TD3'), {
    width: 1984,
    height: 1080,
    shiftX: -32,
    pitch: 11,
    degrees,
  });
  const luma = { width: 1984, bytesPerRow: 1984, getPixelBuffer: () => data.buffer };
  return { width: 1920, height: 1080, orientation, getPlanes: () => [luma], dispose: jest.fn() };
}

function willCapture(bytes: Uint8Array) {
  const photo = { getFileDataAsync: async () => bytes.buffer, dispose: jest.fn() };
  mockPhotoOutput.capturePhoto.mockResolvedValue(photo);
  return photo;
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockSetTorchMode.mockResolvedValue(undefined);
  mockSetZoom.mockReset().mockResolvedValue(undefined);
});

it.each([
  ['left', 270],
  ['right', 90],
  ['down', 180],
])(
  'reads a frame that lies %s on the camera’s thread, as an upright one',
  (orientation, degrees) => {
    const { outputs, onSeen } = mountCamera();
    const onFrame = onAnotherThread(outputs[0].onFrame);

    onFrame(aFrame(orientation, degrees));
    onFrame(aFrame(orientation, degrees));

    const [zone] = onSeen.mock.lastCall;
    expect(readZone(zone, TODAY)).toMatchObject({ rotation: 0, reading: { fields: HOLDER } });
  },
);

it('releases a frame that could not be read', () => {
  const frame = { ...aFrame('left', 270), getPlanes: () => [] };

  expect(() => mountCamera().outputs[0].onFrame(frame)).toThrow();

  expect(frame.dispose).toHaveBeenCalled();
});

it('keeps its worklet when the screen renders again', () => {
  const { outputs, ...props } = mountCamera();

  screen.rerender(<FrameCamera {...props} onSeen={jest.fn()} />);

  expect(screen.getByTestId('camera').props.outputs[0].onFrame).toBe(outputs[0].onFrame);
});

it('is ready once the session has started', () => {
  const { onReady } = mountCamera();

  fireEvent(screen.getByTestId('camera'), 'started');

  expect(onReady.mock.calls).toEqual([[{ hasTorch: true }]]);
});

it('starts at a zoom of 1.5, so that a card is held where the lens can focus', () => {
  mountCamera();

  fireEvent(screen.getByTestId('camera'), 'started');

  expect(mockSetZoom).toHaveBeenCalledWith(1.5);
});

it('reports the session’s error', () => {
  const { onFail } = mountCamera();

  fireEvent(screen.getByTestId('camera'), 'error', new Error('Camera disabled'));

  expect(onFail).toHaveBeenCalled();
});

it('does not fail when the torch refuses', async () => {
  mockSetTorchMode.mockRejectedValue(new Error('Camera is not active'));

  const { onFail } = mountCamera({ isTorchOn: true });
  await Promise.resolve();

  expect(mockSetTorchMode).toHaveBeenLastCalledWith('on');
  expect(onFail).not.toHaveBeenCalled();
});

it('writes a photo among the app’s temporary files', async () => {
  willCapture(Uint8Array.of(0xff, 0xd8));

  const uri = await mountCamera().ref.current.takePhoto();

  expect(await phoneTempFiles.read(uri)).toEqual(Uint8Array.of(0xff, 0xd8));
});

it('releases a photo that could not be written', async () => {
  const photo = willCapture(Uint8Array.of(0xff, 0xd8));
  jest.spyOn(phoneTempFiles, 'write').mockRejectedValue(new Error('ENOSPC'));

  await expect(mountCamera().ref.current.takePhoto()).rejects.toThrow('ENOSPC');

  expect(photo.dispose).toHaveBeenCalled();
});
