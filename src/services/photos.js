import {Linking, PixelRatio, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {captureRef} from 'react-native-view-shot';

// Keeps uploads small, and leaves a 20:9 photo more than 1024 px on its shorter side.
const MAX_PHOTO_SIDE_PIXELS = 2560;
const PICKER_OPTIONS = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: MAX_PHOTO_SIDE_PIXELS,
  maxHeight: MAX_PHOTO_SIDE_PIXELS,
  quality: 0.9,
  assetRepresentationMode: 'compatible',
  // iOS asks for the photo permission only with this option.
  includeExtra: true,
};

/** Resolves to `{status: 'picked', uri}`, `{status: 'cancelled'}` or `{status: 'denied'}`. */
async function pickPhoto() {
  const {assets, didCancel, errorCode} =
    await launchImageLibrary(PICKER_OPTIONS);
  if (didCancel) {
    return {status: 'cancelled'};
  }
  if (errorCode === 'permission') {
    return {status: 'denied'};
  }
  const uri = assets?.[0]?.uri;
  if (!uri) {
    throw new Error(
      `launchImageLibrary returned no asset: errorCode=${errorCode}`,
    );
  }
  return {status: 'picked', uri};
}

/** Resolves to the URI of a JPEG of the square view, `sidePixels` wide. */
function captureView(viewRef, sidePixels) {
  // The library takes points on iOS and pixels on Android.
  const side =
    Platform.OS === 'ios' ? sidePixels / PixelRatio.get() : sidePixels;
  return captureRef(viewRef, {
    format: 'jpg',
    quality: 0.95,
    width: side,
    height: side,
  });
}

export default function createPhotos() {
  return {
    pickPhoto,
    captureView,
    // The server identifies the format by content, so the name and type are nominal.
    createFilePart: async uri => ({uri, name: 'cover.jpg', type: 'image/jpeg'}),
    openSettings: () => Linking.openSettings(),
  };
}
