/** @typedef {{name: string, hint: string}} Hint */

function isSameName(first, second) {
  return first.toLowerCase() === second.toLowerCase();
}

export function findHint(hints, name) {
  return hints.find(entry => isSameName(entry.name, name));
}

export function removeHint(hints, name) {
  return hints.filter(entry => !isSameName(entry.name, name));
}

/** Replaces the hint for `hint.name` without moving it, or appends it. */
export function upsertHint(hints, hint) {
  const existingHint = findHint(hints, hint.name);
  return existingHint
    ? hints.map(entry => (entry === existingHint ? hint : entry))
    : [...hints, hint];
}

/** @returns {Hint[]} The recipient's row, if there is a recipient, and then every other hint. */
export function listHintRows(hints, recipientName) {
  if (!recipientName) {
    return hints;
  }
  const hint = findHint(hints, recipientName)?.hint ?? '';
  return [{name: recipientName, hint}, ...removeHint(hints, recipientName)];
}
