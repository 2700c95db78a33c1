/**
 * The layout of the app's files. A reference is a path relative to the documents directory, because
 * iOS moves that directory between launches.
 */

export function getAccountDirectory(userId) {
  return `accounts/${userId}`;
}

export function getDraftDirectory(userId) {
  return `${getAccountDirectory(userId)}/draft`;
}

export function getDownloadDirectory(userId, trackKey) {
  return `${getAccountDirectory(userId)}/downloads/${trackKey}`;
}

export function getDownloadReferences({directory, fileName}) {
  return {
    audio: `${directory}/${fileName}`,
    cover: `${directory}/cover.jpg`,
    details: `${directory}/details.json`,
  };
}
