import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { recognised } from '@test/fakes/mlKit';

import { phoneTempFiles } from '../tempFiles';
import { TextCamera } from './TextCamera';

const mockScanText = jest.fn();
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
jest.mock('react-native-vision-camera-ocr-plus', () => ({
  useTextRecognition: () => ({ scanText: mockScanText }),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback, value) => callback(value),
}));
jest.mock('../tempFiles', () => ({
  phoneTempFiles: new (require('@test/fakes/tempFiles').FakeTempFiles)(),
}));

function mountCamera({ isTorchOn = false } = {}) {
  const props = { ref: createRef(), onReady: jest.fn(), onFail: jest.fn(), onText: jest.fn() };
  render(<TextCamera {...props} isTorchOn={isTorchOn} />);
  return { ...props, outputs: screen.getByTestId('camera').props.outputs };
}

function aFrame() {
  return { width: 1920, height: 1080, orientation: 'left', dispose: jest.fn() };
}

function willCapture(bytes: Uint8Array) {
  const photo = { getFileDataAsync: async () => bytes.buffer, dispose: jest.fn() };
  mockPhotoOutput.capturePhoto.mockResolvedValue(photo);
  return photo;
}

function runOnAndroid(apiLevel: number) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
}

beforeEach(() => {
  jest.restoreAllMocks();
  mockSetTorchMode.mockResolvedValue(undefined);
  mockSetZoom.mockReset().mockResolvedValue(undefined);
});

it('reports the text of a sideways 1920 × 1080 frame at its upright size', () => {
  const corners = [
    [100, 900],
    [900, 900],
    [900, 930],
    [100, 930],
  ];
  mockScanText.mockReturnValue(recognised('P<UTO', corners));
  const { outputs, onText } = mountCamera();

  outputs[0].onFrame(aFrame());

  expect(onText).toHaveBeenCalledWith({
    lines: [{ text: 'P<UTO', box: { left: 100, top: 900, width: 800, height: 30 } }],
    width: 1080,
    height: 1920,
  });
});

it('releases a frame that could not be read', () => {
  mockScanText.mockImplementation(() => {
    throw new Error('Frame does not have a HardwareBuffer!');
  });
  const { outputs } = mountCamera();
  const frame = aFrame();

  expect(() => outputs[0].onFrame(frame)).toThrow('HardwareBuffer');

  expect(frame.dispose).toHaveBeenCalled();
});

it('asks Android for RGB frames', () => {
  runOnAndroid(28);

  expect(mountCamera().outputs[0].pixelFormat).toBe('rgb');
});

it('takes only photos on Android 8', () => {
  runOnAndroid(27);

  expect(mountCamera().outputs).toEqual([mockPhotoOutput]);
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
