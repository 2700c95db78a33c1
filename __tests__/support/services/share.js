export default function createShare() {
  return {
    shareLink: jest.fn(async () => {}),
    shareAudioFile: jest.fn(async () => {}),
  };
}
