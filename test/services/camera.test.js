import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from '../../src/services/camera';

const { Preview } = camera;

const renderPreview = props => {
  const ref = createRef();
  render(<Preview ref={ref} {...props} />);
  const view = screen.UNSAFE_getByType(CameraView);
  return { preview: ref.current, view };
};

test('takePhoto returns the uri of the picture', async () => {
  const { preview, view } = renderPreview();
  jest
    .spyOn(view.instance, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///cache/a.jpg', width: 3, height: 4 });

  expect(await preview.takePhoto()).toBe('file:///cache/a.jpg');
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
