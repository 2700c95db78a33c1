/* The gift page's layout, heading and record sleeve. */

body {
  --highlight: var(--accent-light);
  --text-muted: rgb(255 255 255 / 74%);
  font-family: var(--display-font);
}

.graduation {
  --highlight: #74c3f5;
}

.anniversary {
  --highlight: #ff8fa5;
}

.memorial {
  --highlight: #bbb0f0;
}

.just_because {
  --highlight: #6fdb9d;
}

.free_idea {
  --highlight: #df92ee;
}

[hidden] {
  display: none !important;
}

.gift {
  background: #000;
}

.backdrop {
  position: fixed;
  inset: 0;
  z-index: -1;
  overflow: hidden;
  mask-image: linear-gradient(#000 15%, rgb(0 0 0 / 25%));
}

/* The opacity keeps text readable even over a white cover. */
.backdrop img {
  width: 100%;
  height: 100%;
  object-fit: cover;
  opacity: 0.3;
  filter: blur(64px) saturate(1.7);
  scale: 1.4;
}

.columns {
  max-width: 520px;
  margin: auto;
  padding: 0 24px;
  /* The corners of the spinning record's box would make the page scroll sideways. */
  overflow-x: clip;
}

.song {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  /* The first screen, between the wordmark and the player, does not give the lyrics away. */
  min-height: calc(100svh - 150px);
  padding-bottom: 4vh;
  text-align: center;
}

.greeting,
.lyrics h2 {
  margin: 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.song h1 {
  margin: 8px 0 0;
  font-size: clamp(2.25rem, 12vw, 3.25rem);
  line-height: 1.05;
  letter-spacing: -0.02em;
  text-wrap: balance;
}

.song h1.long {
  font-size: clamp(1.625rem, 8vw, 2.25rem);
}

.sleeve {
  position: relative;
  width: min(78%, 34vh);
  margin: 4vh 0;
  translate: -11%;
  transition: translate 0.9s ease;
}

.cover {
  position: relative;
  display: block;
  width: 100%;
  height: auto;
  border-radius: 12px;
  box-shadow: 0 24px 64px rgb(0 0 0 / 55%);
}

.record {
  aspect-ratio: 1;
  border-radius: 50%;
  background:
    radial-gradient(closest-side, #000 3%, var(--highlight) 4% 30%, transparent 31%),
    conic-gradient(transparent 12%, rgb(255 255 255 / 17%) 20%, transparent 28% 62%, rgb(255 255 255 / 17%) 70%, transparent 78%),
    repeating-radial-gradient(#0c0c0c 0 2px, #1d1d1d 3px, #0c0c0c 4px);
  box-shadow: 0 0 0 1px rgb(255 255 255 / 10%);
}

.sleeve .record {
  position: absolute;
  inset: 3%;
  translate: 27%;
  transition: translate 0.9s ease;
  animation:
    slide-out 1.4s 0.3s ease backwards,
    spin 4s linear infinite;
  animation-play-state: running, paused;
}

.is-playing .sleeve {
  translate: -15%;
}

.is-playing .sleeve .record {
  translate: 36%;
  animation-play-state: running, running;
}

/* A memorial shows the picture alone, and nothing moves. */
.memorial .sleeve {
  translate: none;
}

.memorial .record {
  display: none;
}

.memorial .backdrop img {
  filter: blur(64px) saturate(0.8);
}

.memorial h1 {
  font-weight: 500;
}

.download {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid rgb(255 255 255 / 22%);
  border-radius: 999px;
  background: rgb(0 0 0 / 25%);
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.download:hover {
  border-color: var(--highlight);
}

.download svg {
  width: 18px;
  fill: none;
  stroke: var(--highlight);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.expiry,
.colophon {
  margin: 12px 0 0;
  color: var(--text-muted);
  font-size: 0.875rem;
}

.unavailable {
  max-width: 440px;
  margin: 14vh auto 0;
  padding: 0 24px 48px;
  text-align: center;
  text-wrap: balance;
}

.unavailable .record {
  width: 160px;
  margin: 0 auto 32px;
}

.unavailable p {
  color: var(--text-muted);
}

@keyframes slide-out {
  from {
    translate: 0;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (min-width: 900px) {
  .gift .wordmark {
    position: absolute;
    padding: 24px 32px;
  }

  .columns {
    display: grid;
    grid-template-columns: minmax(0, 440px) minmax(0, 1fr);
    align-items: start;
    gap: 7vw;
    max-width: 1180px;
    padding: 0 40px;
  }

  .song {
    min-height: 100vh;
    padding: 72px 0 32px;
  }
}

@media (min-width: 900px) and (min-height: 600px) {
  .gift .wordmark {
    position: fixed;
  }

  .song {
    position: sticky;
    top: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
    scroll-behavior: auto !important;
  }
}
