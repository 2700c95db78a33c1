/** Every AsyncStorage key that holds an account's data comes from this function. */
export function getAccountStorageKey(userId, name) {
  return `account:${userId}:${name}`;
}
