import {PixelRatio, Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {captureRef} from 'react-native-view-shot';
import createPhotos from '../../src/services/photos';

jest.mock('react-native-image-picker', () => ({launchImageLibrary: jest.fn()}));
jest.mock('react-native-view-shot', () => ({captureRef: jest.fn()}));

const photos = createPhotos();

test.each([
  [
    {assets: [{uri: 'file:///a.jpg'}]},
    {status: 'picked', uri: 'file:///a.jpg'},
  ],
  [{didCancel: true}, {status: 'cancelled'}],
  [{errorCode: 'permission'}, {status: 'denied'}],
])('the picker response %j becomes %j', async (response, expectedResult) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await photos.pickPhoto()).toEqual(expectedResult);
});

test.each([{errorCode: 'others'}, {assets: []}])(
  'the picker response %j rejects',
  async response => {
    launchImageLibrary.mockResolvedValue(response);

    await expect(photos.pickPhoto()).rejects.toThrow('no asset');
  },
);

test.each([
  ['ios', 512],
  ['android', 1024],
])('a 1024 px capture on %s at 2x asks for a side of %d', (os, side) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2);

  photos.captureView({}, 1024);

  expect(captureRef.mock.lastCall[1]).toMatchObject({
    width: side,
    height: side,
  });
});
