/** Starts playing at once. A test sends further events with `emitEvent`, inside act(). */
export default function createAudio() {
  const listeners = new Set();
  const emitEvent = event => listeners.forEach(listener => listener(event));
  return {
    load: jest.fn(async () => {}),
    play: jest.fn(async () => emitEvent({type: 'status', status: 'playing'})),
    pause: jest.fn(async () => {}),
    seekTo: jest.fn(async () => {}),
    updateMetadata: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent,
  };
}
