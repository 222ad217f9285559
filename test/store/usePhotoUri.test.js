import { renderHook, waitFor } from '@testing-library/react-native';

import { ServicesProvider } from '../../src/context/ServicesProvider';
import { StoreProvider } from '../../src/context/StoreProvider';
import { usePhotoUri } from '../../src/hooks/usePhotoUri';
import { createFakeServices } from '../fakes';
import { seedAccount } from '../helpers/seedAccount';

const renderPhotoUri = async (photoKey, size, storedFileName) => {
  const services = createFakeServices();
  await seedAccount(services, {
    packets: [{ name: 'Pea', frontPhotoKey: 'pea.jpg' }],
  });
  await services.photoFiles.savePhoto('file:///source.jpg', storedFileName);
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <StoreProvider>{children}</StoreProvider>
    </ServicesProvider>
  );
  const { result } = renderHook(() => usePhotoUri(photoKey, size), { wrapper });
  await waitFor(() => expect(result.current.isLoading).toBe(false));
  return result.current.uri;
};

test('a stored photo also serves as its thumbnail', async () => {
  expect(await renderPhotoUri('pea.jpg', 'thumbnail', 'pea.jpg')).toBe(
    'file:///documents/photos/pea.jpg',
  );
});

test('offline, a stored thumbnail stands in for the full photo', async () => {
  expect(await renderPhotoUri('pea.jpg', 'full', 'thumbnail-pea.jpg')).toBe(
    'file:///documents/photos/thumbnail-pea.jpg',
  );
});

test('offline, a photo that was never seen has no uri', async () => {
  expect(await renderPhotoUri('kale.jpg', 'thumbnail', 'pea.jpg')).toBeNull();
});

test('a packet without a photo has no uri', async () => {
  expect(await renderPhotoUri(null, 'thumbnail', 'pea.jpg')).toBeNull();
});
