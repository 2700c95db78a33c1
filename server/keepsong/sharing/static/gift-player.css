/* The gift page's player and lyrics. */

html {
  /* Keeps a focused line clear of the fixed player. */
  scroll-padding-bottom: 128px;
  scroll-behavior: smooth;
}

.player {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 14px;
  max-width: 520px;
  margin: auto;
  padding: 16px 24px 16px 20px;
  border-radius: 24px 24px 0 0;
  background: #161616;
  box-shadow: 0 -16px 40px rgb(0 0 0 / 70%);
  outline: 1px solid rgb(255 255 255 / 12%);
  text-align: left;
}

.play {
  display: grid;
  flex: none;
  width: 64px;
  height: 64px;
  place-items: center;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: linear-gradient(135deg, transparent, rgb(255 255 255 / 25%)) var(--highlight);
  cursor: pointer;
  transition: scale 0.15s;
}

.play:hover {
  scale: 1.05;
}

.play:active {
  scale: 0.95;
}

.play svg {
  width: 30px;
  fill: #000;
  stroke: #000;
  stroke-linejoin: round;
  stroke-width: 2;
}

.pause-icon,
.is-playing .play-icon {
  display: none;
}

.is-playing .pause-icon {
  display: inline;
}

.is-buffering .play {
  animation: pulse 0.7s infinite alternate;
}

.track {
  flex: 1;
  min-width: 0;
}

.track-title {
  margin: 6px 0 0;
  font-weight: 600;
  line-height: 1.2;
}

audio[controls] {
  display: block;
  width: 100%;
  margin-top: 8px;
}

.timeline {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: -4px 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.seek {
  flex: 1;
  width: 0;
  height: 44px;
  margin: 0;
  background: linear-gradient(to right, var(--highlight) var(--played), rgb(255 255 255 / 24%) 0) center / 100% 4px no-repeat;
  cursor: pointer;
  appearance: none;
}

.seek::-webkit-slider-thumb {
  width: 14px;
  height: 14px;
  border-radius: 50%;
  background: var(--highlight);
  appearance: none;
}

.seek::-moz-range-thumb {
  width: 14px;
  height: 14px;
  border: 0;
  border-radius: 50%;
  background: var(--highlight);
}

.failure {
  margin: 0;
  color: #ff8a8a;
  font-size: 0.8125rem;
}

.lyrics {
  padding: 0 0 40vh;
}

.stanza {
  margin: 12px 0 40px;
}

.line {
  margin: 0;
  color: rgb(255 255 255 / 88%);
  font: 700 clamp(1.5rem, 7vw, 2.125rem) / 1.2 var(--display-font);
  transition: color 0.3s;
}

.line:not(:has(button)),
.line button {
  padding: 10px 0;
  text-wrap: balance;
}

.line button {
  width: 100%;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: inherit;
  cursor: pointer;
}

.has-started .line {
  color: rgb(255 255 255 / 55%);
}

.has-started .line[aria-current] {
  color: var(--text);
}

/* A sung word's highlight sweeps in as its two-colour background slides. */
.line[aria-current] span {
  background: linear-gradient(to right, var(--highlight) 45%, var(--text) 55%) 100% / 230%;
  background-clip: text;
  color: transparent;
}

.line[aria-current] .is-sung {
  animation: sweep var(--duration) ease-out forwards;
  background-position: 0;
}

@keyframes sweep {
  from {
    background-position: 100%;
  }
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}

@media (hover: hover) {
  .has-started .line:hover {
    color: var(--text);
  }
}

@media (min-width: 900px) {
  .player {
    position: static;
    width: 100%;
    margin: 0 0 24px;
    padding: 12px 24px 12px 12px;
    border-radius: 44px;
    background: rgb(0 0 0 / 35%);
    box-shadow: none;
  }

  .lyrics {
    padding-top: 18vh;
  }
}
