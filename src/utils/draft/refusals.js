import ROUTES from '../../navigator/routes';

// The screen that edits each field of a song request or cover upload.
const FIELD_ROUTES = [
  [/^(recipientName|relationship|stories\.\d|ownLyrics)$/, ROUTES.story],
  [/^approvedLyrics$/, ROUTES.lyricsPreview],
  [/^(coverId|file)$/, ROUTES.cover],
  [/^(title|pronunciations\.\d+\.\w+)$/, ROUTES.review],
];

/** Returns `{route, message}` for the first refused field of `error`, or null if no screen has it. */
export function locateRefusal(error) {
  const [path, message] = Object.entries(error?.fields ?? {})[0] ?? [''];
  const entry = FIELD_ROUTES.find(([pattern]) => pattern.test(path));
  return entry ? {route: entry[1], message} : null;
}

/** Returns the message of `error` if it refuses a field of the screen named `route`. */
export function getRefusalMessage(error, route) {
  const refusal = locateRefusal(error);
  return refusal?.route === route ? refusal.message : undefined;
}

/** Returns `{name, message}` for each hint of `request`. `message` is set if `error` refuses it. */
export function listHintRefusals(error, request) {
  const fields = error?.fields ?? {};
  return request.pronunciations.map(({name}, index) => ({
    name,
    message:
      fields[`pronunciations.${index}.hint`] ??
      fields[`pronunciations.${index}.name`],
  }));
}
