import { createMMKV } from 'react-native-mmkv';
import { createMmkvStorage } from './createMmkvStorage';

// Under Jest the library creates in-memory instances, but it still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(jest.requireActual('react-native-mmkv').createMMKV),
}));

beforeEach(() => jest.clearAllMocks());

test('the primary discards a damaged file and the replica recovers one', () => {
  createMmkvStorage();

  expect(createMMKV.mock.calls).toEqual([
    [{ id: 'primary', recoveryStrategy: 'discard-on-error' }],
    [{ id: 'replica', recoveryStrategy: 'recover-on-error' }],
  ]);
});

test('a value is stored only in the instance that it was written to', () => {
  const { primary, replica } = createMmkvStorage();

  primary.setString('settings', '{}');

  expect([primary.getString('settings'), replica.getString('settings')]).toEqual(['{}', undefined]);
});

test('a removed key is no longer listed', () => {
  const { primary } = createMmkvStorage();
  primary.setString('a', '1');
  primary.setString('b', '2');

  primary.removeKey('a');

  expect(primary.listKeys()).toEqual(['b']);
});

test('removing an absent key is not an error', () => {
  expect(() => createMmkvStorage().primary.removeKey('absent')).not.toThrow();
});

test('a removal that the library reports as failed throws', () => {
  const { primary } = createMmkvStorage();
  primary.setString('settings', '{}');
  createMMKV.mock.results[0].value.remove = () => false;

  expect(() => primary.removeKey('settings')).toThrow('Failed to remove key "settings"');
});
