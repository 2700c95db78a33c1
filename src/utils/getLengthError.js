import countCharacters from './countCharacters';

/** Returns a message if `text` exceeds `maxLength`. `options` are those of countCharacters. */
export default function getLengthError(text, maxLength, options) {
  return countCharacters(text, options) > maxLength
    ? `Use ${maxLength} characters or fewer.`
    : undefined;
}
