import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { toPermissionStatus } from '../permission/toPermissionStatus';
import type { Camera, PhotoSubject, ViewfinderProps } from './camera.types';

/** Reading a menu's small print takes more pixels than recognizing food. */
const MAX_EDGE_PIXELS: Record<PhotoSubject, number> = { meal: 1280, menu: 2048 };
const JPEG_QUALITY = 0.8;

interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

/** Scales the image down and encodes it as JPEG, since the server does not decode HEIC. */
async function convertToJpeg(
  { uri, width, height }: SourceImage,
  subject: PhotoSubject,
): Promise<string> {
  const maxEdge = MAX_EDGE_PIXELS[subject];
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > maxEdge) {
    context.resize(width > height ? { width: maxEdge } : { height: maxEdge });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return jpeg.uri;
}

function Viewfinder({ ref, subject, onReady, onError }: ViewfinderProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraViewRef.current) throw new Error('takePhoto requires a mounted CameraView');
      const picture = await cameraViewRef.current.takePictureAsync({ quality: JPEG_QUALITY });
      return convertToJpeg(picture, subject);
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createCameraAdapter(): Camera {
  return {
    permission: {
      getStatus: () => ExpoCamera.getCameraPermissionsAsync().then(toPermissionStatus),
      request: () => ExpoCamera.requestCameraPermissionsAsync().then(toPermissionStatus),
    },
    Viewfinder,
    async pickPhoto(subject) {
      const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
      return assets?.[0] ? convertToJpeg(assets[0], subject) : null;
    },
  };
}
