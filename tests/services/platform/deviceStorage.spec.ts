import { createDeviceStorage } from '~/services/platform/deviceStorage';

let mockKeys: string[];

jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({
    getAllKeys: () => mockKeys,
    set() {
      throw new Error('write failed');
    },
  }),
}));

describe('a file that cannot be written', () => {
  it('is rejected if it reads as empty', () => {
    mockKeys = [];

    expect(() => createDeviceStorage()).toThrow('write failed');
  });

  it('is opened if it has data', () => {
    mockKeys = ['alarms'];

    expect(createDeviceStorage().getAllKeys()).toEqual(['alarms']);
  });
});
