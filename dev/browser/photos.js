import {captureRef} from 'react-native-view-shot';

// To try the denied state, run localStorage.setItem('photos:permission', 'denied').
const PERMISSION_KEY = 'photos:permission';

function chooseFile() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.oncancel = () => resolve({status: 'cancelled'});
    input.onchange = () =>
      resolve({status: 'picked', uri: URL.createObjectURL(input.files[0])});
    input.click();
  });
}

export default function createPhotos() {
  return {
    pickPhoto: async () =>
      localStorage.getItem(PERMISSION_KEY) === 'denied'
        ? {status: 'denied'}
        : chooseFile(),
    captureView: (viewRef, sidePixels) =>
      captureRef(viewRef, {
        format: 'jpg',
        result: 'data-uri',
        width: sidePixels,
        height: sidePixels,
      }),
    createFilePart: async uri => (await fetch(uri)).blob(),
    openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  };
}
