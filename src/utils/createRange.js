/** Returns the integers from 0 to `length - 1`. */
export default function createRange(length) {
  return Array.from({length}, (_, index) => index);
}
