const PHOTO_URI = 'file:///cache/photo.jpg';
const CAPTURE_URI = 'file:///cache/capture.jpg';

export default function createPhotos() {
  return {
    pickPhoto: jest.fn(async () => ({status: 'picked', uri: PHOTO_URI})),
    captureView: jest.fn(async () => CAPTURE_URI),
    createFilePart: jest.fn(async uri => uri),
    openSettings: jest.fn(async () => {}),
  };
}
