const STATUSES_BY_EVENT = {
  playing: 'playing',
  waiting: 'loading',
  pause: 'paused',
  error: 'failed',
};

/** Plays through one audio element, which is in the document so that tests can inspect it. */
export default function createAudio() {
  const element = document.body.appendChild(new Audio());
  const listeners = new Set();
  const emitEvent = event => listeners.forEach(listener => listener(event));

  for (const [eventName, status] of Object.entries(STATUSES_BY_EVENT)) {
    element.addEventListener(eventName, () =>
      emitEvent({type: 'status', status}),
    );
  }
  element.addEventListener('ended', () => emitEvent({type: 'end'}));
  // As often as on a phone; the element's own timeupdate event is too coarse for the lyrics.
  setInterval(() => {
    if (!element.paused) {
      emitEvent({type: 'position', positionSec: element.currentTime});
    }
  }, 100);

  return {
    async load({url}, positionSec) {
      element.src = url;
      element.currentTime = positionSec;
    },
    // A failure also fires the error event, and a pause that interrupts play() is not one.
    play: () => element.play().catch(() => {}),
    pause: async () => element.pause(),
    async seekTo(positionSec) {
      element.currentTime = positionSec;
    },
    // The preview has no lock screen.
    async updateMetadata() {},
    async stop() {
      element.removeAttribute('src');
      element.load();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
