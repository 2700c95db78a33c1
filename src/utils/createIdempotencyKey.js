/** Returns a key that is unique among one user's requests. It is not a secret. */
export default function createIdempotencyKey() {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}
