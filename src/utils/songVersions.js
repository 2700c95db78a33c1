const STATUS_RANKS = {
  queued: 0,
  writing_lyrics: 1,
  generating: 2,
  ready: 3,
  failed: 3,
};

export function isInFlight(version) {
  return STATUS_RANKS[version.status] < STATUS_RANKS.ready;
}

export function isReady(version) {
  return version.status === 'ready';
}

export function findVersion(song, versionNumber) {
  return song.versions.find(({number}) => number === versionNumber);
}

/** Returns the version that a library row plays, or undefined if none is ready. */
export function findPlayableVersion(song) {
  return song.versions.findLast(isReady);
}

/** Returns the version that the Song screen opens on. */
export function getDefaultVersion(song) {
  return (
    song.versions.findLast(isInFlight) ??
    findPlayableVersion(song) ??
    song.versions.at(-1)
  );
}

function getSongStatus(versions) {
  if (versions.some(isInFlight)) {
    return 'in_progress';
  }
  return versions.some(isReady) ? 'ready' : 'failed';
}

function isAhead(version, otherVersion) {
  const rankDifference =
    STATUS_RANKS[version.status] - STATUS_RANKS[otherVersion.status];
  return rankDifference === 0
    ? version.progress > otherVersion.progress
    : rankDifference > 0;
}

/**
 * Returns `incomingSong`, except for the versions in which `cachedSong` is further along. Replies
 * and events arrive in any order, and a late one must not move a version backwards.
 */
export function mergeSong(cachedSong, incomingSong) {
  if (!cachedSong || cachedSong === incomingSong) {
    return incomingSong;
  }
  const versions = [
    ...incomingSong.versions.map(version => {
      const cachedVersion = findVersion(cachedSong, version.number);
      return cachedVersion && isAhead(cachedVersion, version)
        ? cachedVersion
        : version;
    }),
    ...cachedSong.versions.slice(incomingSong.versions.length),
  ];
  return {...incomingSong, versions, status: getSongStatus(versions)};
}

/** Returns the player's and the downloads' reference to a version's sung mix. */
export function getSongTrack(songId, versionNumber) {
  return {songId, versionNumber, variant: 'song'};
}
