export const STAGE_TITLES = {
  queued: 'Queued',
  writing_lyrics: 'Writing the lyrics',
  generating: 'Making the music',
};

export function formatPercent(fraction) {
  return `${Math.round(100 * fraction)}%`;
}

/** Describes a version in flight, such as "Making the music · 62%". */
export function formatProgress({status, progress}) {
  return status === 'generating'
    ? `${STAGE_TITLES[status]} · ${formatPercent(progress)}`
    : STAGE_TITLES[status];
}
