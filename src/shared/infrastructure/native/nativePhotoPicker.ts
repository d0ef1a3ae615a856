import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';

import type { PhotoPicker, PhotoPickResult } from '../../application/ports/PhotoPicker';

// A quality below 1 makes the library convert HEIC. JpegEncoder rotates and resizes afterwards.
const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  quality: 0.9,
  assetRepresentationMode: 'compatible',
};

let isPickerOpen = false;

/** A second launch would replace the library's callback, and the first would never settle. */
async function runExclusively(
  openPicker: () => Promise<PhotoPickResult>,
): Promise<PhotoPickResult> {
  if (isPickerOpen) return { status: 'cancelled' };
  isPickerOpen = true;
  try {
    return await openPicker();
  } finally {
    isPickerOpen = false;
  }
}

function mapResponse(response: ImagePickerResponse): PhotoPickResult {
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'denied' };
  if (response.errorCode === 'camera_unavailable') return { status: 'unavailable' };

  const temporaryUris = (response.assets ?? []).flatMap(asset => asset.uri ?? []);
  if (temporaryUris.length === 0) {
    throw new Error(`the image picker failed: ${response.errorMessage ?? 'no file was returned'}`);
  }
  return { status: 'picked', temporaryUris };
}

/** The library never asks for the permission: without it, iOS shows a black camera view. */
async function openCamera(): Promise<PhotoPickResult> {
  const permission = await request(
    Platform.OS === 'android' ? PERMISSIONS.ANDROID.CAMERA : PERMISSIONS.IOS.CAMERA,
  );
  if (permission === 'unavailable') return { status: 'unavailable' };
  if (permission !== 'granted') return { status: 'denied' };
  return mapResponse(await launchCamera(PHOTO_OPTIONS));
}

async function openGallery(maxCount: number): Promise<PhotoPickResult> {
  // The library reads a limit of 0 as unlimited, and Android's older picker ignores the limit.
  const selectionLimit = Math.max(maxCount, 1);
  const response = await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit });
  return mapResponse({ ...response, assets: response.assets?.slice(0, selectionLimit) });
}

export const nativePhotoPicker: PhotoPicker = {
  takePhoto: () => runExclusively(openCamera),
  pickPhotos: maxCount => runExclusively(() => openGallery(maxCount)),
};
