import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { createRef } from 'react';
import { camera } from '../../src/services/camera';
import { writeFile } from './helpers/files';

jest.mock('expo-image-manipulator', () =>
  require('./helpers/imageManipulator'),
);

const { Preview } = camera;
const PICTURE_URI = 'file:///mock/cache/picture.jpg';

const renderPreview = props => {
  const ref = createRef();
  render(<Preview ref={ref} {...props} />);
  const view = screen.UNSAFE_getByType(CameraView);
  return { preview: ref.current, view };
};

const takeFramedPhoto = () => {
  const { preview, view } = renderPreview();
  const picture = { uri: PICTURE_URI, width: 3000, height: 4000 };
  writeFile(PICTURE_URI, JSON.stringify(picture));
  jest.spyOn(view.instance, 'takePictureAsync').mockResolvedValue(picture);
  return preview.takePhoto({
    previewSize: { width: 400, height: 800 },
    frameSize: { width: 300, height: 400 },
  });
};

test('takePhoto returns the picture cropped to the frame', async () => {
  const file = new File(await takeFramedPhoto());

  expect(JSON.parse(await file.text())).toMatchObject({
    width: 1725,
    height: 2300,
  });
});

test('takePhoto deletes the uncropped picture', async () => {
  await takeFramedPhoto();

  expect(new File(PICTURE_URI).exists).toBe(false);
});

test('takePhoto rejects after the preview has unmounted', async () => {
  const { preview } = renderPreview();
  screen.unmount();

  await expect(preview.takePhoto()).rejects.toThrow('mounted camera preview');
});

test('isTorchOn enables the torch', () => {
  const { view } = renderPreview({ isTorchOn: true });

  expect(view.props.enableTorch).toBe(true);
});

test('a mount failure reaches onError as an Error', () => {
  const onError = jest.fn();
  const { view } = renderPreview({ onError });

  view.props.onMountError({ message: 'Camera is in use' });

  expect(onError.mock.lastCall[0]).toStrictEqual(new Error('Camera is in use'));
});
