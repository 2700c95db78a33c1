import AsyncStorage from '@react-native-async-storage/async-storage';

const openStorages = new Map();

function getAccountStorageKey(userId, name) {
  return `account:${userId}:${name}`;
}

function createStorage(userId) {
  const getKey = name => getAccountStorageKey(userId, name);
  const storage = {
    getItem: name => AsyncStorage.getItem(getKey(name)),
    removeItem: name => AsyncStorage.removeItem(getKey(name)),
    async setItem(name, value) {
      // A throttled persister can write after deleteAccountStorage has run.
      if (openStorages.get(userId) === storage) {
        await AsyncStorage.setItem(getKey(name), value);
      }
    },
  };
  return storage;
}

/** Returns the part of AsyncStorage that belongs to `userId`. All of an account's data goes there. */
export function openAccountStorage(userId) {
  if (!openStorages.has(userId)) {
    openStorages.set(userId, createStorage(userId));
  }
  return openStorages.get(userId);
}

/** Removes the data of `userId`. Storage that was opened earlier ignores further writes. */
export async function deleteAccountStorage(userId) {
  openStorages.delete(userId);
  const prefix = getAccountStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(prefix)));
}
