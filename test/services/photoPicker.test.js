import { nativeModules } from './helpers/nativeModules';
import { photoPicker } from '../../src/services/photoPicker';

const { ImagePicker, RNPermissions } = nativeModules;
const PHOTO_RESPONSE = {
  assets: [{ uri: 'file:///tmp/photo.jpg', type: 'image/jpg', width: 3024 }],
};

const setResponse = response =>
  Object.values(ImagePicker).forEach(method =>
    method.mockImplementation((options, callback) => callback(response)),
  );

test.each(['choosePhoto', 'takePhoto'])('%s returns the uri', async method => {
  setResponse(PHOTO_RESPONSE);

  expect(await photoPicker[method]()).toBe('file:///tmp/photo.jpg');
});

test('a cancellation returns null', async () => {
  setResponse({ didCancel: true });

  expect(await photoPicker.choosePhoto()).toBeNull();
});

test.each([
  [{ errorCode: 'camera_unavailable' }, 'camera_unavailable'],
  [{ errorCode: 'others', errorMessage: 'Activity error' }, 'others'],
  [{ assets: [] }, 'others'],
])('the response %j rejects with the code %s', async (response, code) => {
  setResponse(response);

  await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code });
});

test.each([
  ['denied', 'permission'],
  ['blocked', 'permission'],
  ['unavailable', 'camera_unavailable'],
])(
  'takePhoto with the camera %s rejects with the code %s',
  async (status, code) => {
    setResponse(PHOTO_RESPONSE);
    RNPermissions.request.mockResolvedValueOnce(status);

    await expect(photoPicker.takePhoto()).rejects.toMatchObject({ code });
  },
);
