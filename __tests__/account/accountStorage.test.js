import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteAccountStorage,
  openAccountStorage,
} from '../../src/utils/accountStorage';

test('accounts do not share an item of the same name', async () => {
  await openAccountStorage('user-1').setItem('draft', 'first');
  await openAccountStorage('user-2').setItem('draft', 'second');

  expect(await openAccountStorage('user-1').getItem('draft')).toBe('first');
});

test('a write that arrives after the deletion is dropped', async () => {
  const storage = openAccountStorage('user-1');
  await deleteAccountStorage('user-1');

  await storage.setItem('queries', '{}');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
