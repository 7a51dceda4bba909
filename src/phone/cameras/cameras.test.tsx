import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { scanFromURLAsync } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { phoneCameras } from '.';

jest.mock('./FrameCamera', () => ({}));
jest.mock('../vision', () => ({ readBarcodesWithVision: async () => ['@\nANSI'] }));
jest.mock('react-native-vision-camera', () => ({
  getDefaultCameraDevice: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn() },
}));
jest.mock('expo-camera', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    scanFromURLAsync: jest.fn(),
    CameraView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({
        takePictureAsync: async () => ({ uri: 'file:///cache/Camera/1.jpg' }),
      }));
      return createElement('CameraView', { ...props, testID: 'camera' });
    },
  };
});

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  VisionCamera.cameraPermissionStatus = 'not-determined';
  jest.mocked(getDefaultCameraDevice).mockResolvedValue({ hasTorch: false });
});

describe('access', () => {
  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('with the answer %s is %s', async (granted, access) => {
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(granted);

    expect(await phoneCameras.requestAccess()).toBe(access);
  });

  it('is checked without asking', async () => {
    expect(await phoneCameras.checkAccess()).toBe('denied');
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('is not asked for again once granted', async () => {
    VisionCamera.cameraPermissionStatus = 'authorized';

    expect(await phoneCameras.requestAccess()).toBe('granted');
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('is not asked for on a device with no back camera', async () => {
    jest.mocked(getDefaultCameraDevice).mockResolvedValue(undefined);

    expect(await phoneCameras.requestAccess()).toBe('noCamera');
    expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
  });

  it('finds no camera when the system cannot list them', async () => {
    jest.mocked(getDefaultCameraDevice).mockRejectedValue(new Error('CameraUnavailable'));

    expect(await phoneCameras.requestAccess()).toBe('noCamera');
  });
});

describe('the barcode camera', () => {
  function mountCamera() {
    const props = { ref: createRef(), onReady: jest.fn(), onFail: jest.fn(), onBarcode: jest.fn() };
    render(<phoneCameras.BarcodeCamera {...props} isTorchOn={false} />);
    return { ...props, view: screen.getByTestId('camera') };
  }

  it.each([
    ['Android', { raw: '@\nANSI', data: 'MAYA RIVERA' }],
    ['iOS', { data: '@\nANSI' }],
  ])('gives a barcode’s own text on %s', (_, barcode) => {
    const { view, onBarcode } = mountCamera();

    fireEvent(view, 'barcodeScanned', barcode);

    expect(onBarcode).toHaveBeenCalledWith('@\nANSI');
  });

  it('asks iOS for frames of 3840 × 2160', () => {
    expect(mountCamera().view.props.pictureSize).toBe('3840x2160');
  });

  it('says when the device has no torch', async () => {
    const { view, onReady } = mountCamera();

    await act(view.props.onCameraReady);

    expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
  });

  it.each([
    ['ios', 2.25, 0.5],
    ['android', 10, 0.15],
    ['android', 1, 0],
  ])('on %s, with a greatest zoom of %s, zooms to %s', async (system, maxZoom, level) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.mocked(getDefaultCameraDevice).mockResolvedValue({ maxZoom });
    const { view } = mountCamera();

    await act(view.props.onCameraReady);

    expect(view.props.zoom).toBeCloseTo(level);
  });

  it('reports a camera that did not start', () => {
    const { view, onFail } = mountCamera();

    fireEvent(view, 'mountError', { message: 'Camera could not be started' });

    expect(onFail).toHaveBeenCalled();
  });

  it('gives its photo’s address', async () => {
    expect(await mountCamera().ref.current.takePhoto()).toBe('file:///cache/Camera/1.jpg');
  });
});

describe('barcodes in a photo', () => {
  it('are read as PDF417 on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(scanFromURLAsync).mockResolvedValue([{ raw: '@\nANSI', data: 'MAYA RIVERA' }]);

    expect(await phoneCameras.readBarcodes('file:///back.jpg')).toEqual(['@\nANSI']);
    expect(scanFromURLAsync).toHaveBeenCalledWith('file:///back.jpg', ['pdf417']);
  });

  it('are none where Android has no barcode reader', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(scanFromURLAsync).mockRejectedValue(new Error('MLKit is not available'));

    expect(await phoneCameras.readBarcodes('file:///back.jpg')).toEqual([]);
  });

  it('are read by Vision on iOS, where expo-camera would give QR codes', async () => {
    jest.mocked(scanFromURLAsync).mockResolvedValue([{ data: 'a QR code' }]);

    expect(await phoneCameras.readBarcodes('file:///back.jpg')).toEqual(['@\nANSI']);
  });
});
