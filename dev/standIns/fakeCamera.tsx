import { Image } from 'expo-image';
import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, PhotoSubject, ViewfinderProps } from '@/services/camera/camera.types';
import type { Permission } from '@/services/permission/permission.types';
import { createSampleSvgUri } from './samplePictures';

/** Resolves to a data URI, which survives a page reload. */
async function renderSampleJpeg(subject: PhotoSubject): Promise<string> {
  const image = document.createElement('img');
  image.src = createSampleSvgUri(subject);
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width;
  canvas.height = image.height;
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  return canvas.toDataURL('image/jpeg', 0.8);
}

/** Shows a drawn meal or menu. The default createPhoto needs a browser's canvas. */
export function createFakeCamera(permission: Permission, createPhoto = renderSampleJpeg): Camera {
  function Viewfinder({ ref, subject, onReady }: ViewfinderProps): ReactElement {
    useImperativeHandle(ref, () => ({ takePhoto: () => createPhoto(subject) }));
    useEffect(() => onReady(), [onReady]);
    return (
      <Image
        source={createSampleSvgUri(subject)}
        accessibilityLabel={`Sample ${subject}`}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return { permission, Viewfinder, pickPhoto: createPhoto };
}
