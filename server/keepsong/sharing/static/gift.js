/** Replaces the browser's audio controls, and highlights the lyrics as they are sung. */

// A line becomes current this early, so that it has scrolled into place when it is sung.
const LINE_LEAD_SEC = 0.3;
// Seeking slightly early keeps the line's first consonant.
const SEEK_MARGIN_SEC = 0.2;
const MAX_SWEEP_SEC = 1.2;

const audio = document.querySelector('audio');
const playButton = document.querySelector('.play');
const seekInput = document.querySelector('.seek');
const failureMessage = document.querySelector('.failure');
const lines = [...document.querySelectorAll('.line')].map(element => {
  const words = [...element.children];
  return {element, words, startSec: Number(words[0].dataset.start)};
});

let currentLine;
// False from the moment the listener scrolls until a line starts within the viewport.
let isFollowingLyrics = true;

function formatTime(totalSeconds) {
  const seconds = String(Math.floor(totalSeconds % 60)).padStart(2, '0');
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}

function isInViewport(element) {
  const {top, bottom} = element.getBoundingClientRect();
  return top >= 0 && bottom <= window.innerHeight;
}

function scrollToCurrentLine() {
  if (isFollowingLyrics) {
    currentLine?.element.scrollIntoView({block: 'center'});
  }
}

function setCurrentLine(line) {
  currentLine?.element.removeAttribute('aria-current');
  currentLine = line;
  if (!line) {
    return;
  }
  line.element.setAttribute('aria-current', 'true');
  isFollowingLyrics ||= isInViewport(line.element);
  scrollToCurrentLine();
}

function renderLyrics(positionSec) {
  const line = lines.findLast(
    ({startSec}) => startSec - LINE_LEAD_SEC <= positionSec,
  );
  if (line !== currentLine) {
    setCurrentLine(line);
  }
  line?.words.forEach(word =>
    word.classList.toggle('is-sung', Number(word.dataset.start) <= positionSec),
  );
}

function renderTimeline(positionSec) {
  const position = formatTime(positionSec);
  const duration = formatTime(seekInput.max);
  seekInput.value = positionSec;
  seekInput.setAttribute('aria-valuetext', `${position} of ${duration}`);
  seekInput.style.setProperty(
    '--played',
    `${(100 * positionSec) / seekInput.max}%`,
  );
  document.querySelector('.position').textContent = position;
  document.querySelector('.duration').textContent = duration;
}

// The timeupdate event is too coarse for single words.
function animateLyrics() {
  renderLyrics(audio.currentTime);
  if (!audio.paused) {
    requestAnimationFrame(animateLyrics);
  }
}

function renderPlaybackState() {
  const isPlaying = !audio.paused && !audio.error;
  const isBuffering = isPlaying && audio.readyState < audio.HAVE_FUTURE_DATA;
  document.body.classList.toggle('is-playing', isPlaying);
  document.body.classList.toggle('is-buffering', isBuffering);
  document.body.classList.toggle('has-started', isPlaying || audio.currentTime > 0);
  playButton.setAttribute('aria-label', isPlaying ? 'Pause' : 'Play');
  failureMessage.hidden = !audio.error;
}

function seekTo(positionSec) {
  isFollowingLyrics = true;
  audio.currentTime = positionSec;
  renderTimeline(positionSec);
  renderLyrics(positionSec);
}

function playAudio() {
  if (audio.error) {
    const positionSec = audio.currentTime;
    audio.load();
    audio.currentTime = positionSec;
  }
  isFollowingLyrics = true;
  // A failure also fires the error event, and a pause that interrupts play() is not one.
  audio.play().catch(() => {});
}

function enhanceLine({element, words, startSec}) {
  for (const word of words) {
    const durationSec = word.dataset.end - word.dataset.start;
    word.style.setProperty('--duration', `${Math.min(durationSec, MAX_SWEEP_SEC)}s`);
  }
  const button = document.createElement('button');
  button.append(...element.childNodes);
  button.addEventListener('click', () => {
    seekTo(Math.max(0, startSec - SEEK_MARGIN_SEC));
    playAudio();
  });
  element.append(button);
}

function enhancePlayer() {
  audio.controls = false;
  playButton.hidden = false;
  document.querySelector('.timeline').hidden = false;
  playButton.addEventListener('click', () =>
    audio.paused || audio.error ? playAudio() : audio.pause(),
  );
  seekInput.addEventListener('input', () => seekTo(seekInput.valueAsNumber));
  renderTimeline(audio.currentTime);
  renderPlaybackState();
}

function subscribeToEvents() {
  for (const name of ['play', 'playing', 'waiting', 'pause', 'seeked', 'error']) {
    audio.addEventListener(name, renderPlaybackState);
  }
  audio.addEventListener('play', animateLyrics);
  audio.addEventListener('timeupdate', () => renderTimeline(audio.currentTime));
  audio.addEventListener('ended', () => {
    seekTo(0);
    window.scrollTo({top: 0});
  });
  window.addEventListener('resize', scrollToCurrentLine);
  for (const name of ['wheel', 'touchmove', 'keydown']) {
    window.addEventListener(name, () => {
      isFollowingLyrics = false;
    });
  }
}

function describeToLockScreen() {
  if ('mediaSession' in navigator) {
    navigator.mediaSession.metadata = new window.MediaMetadata({
      title: document.querySelector('.track-title').textContent,
      artist: document.querySelector('h1').textContent,
      artwork: [{src: document.querySelector('.cover').src}],
    });
  }
}

lines.forEach(enhanceLine);
enhancePlayer();
subscribeToEvents();
describeToLockScreen();
