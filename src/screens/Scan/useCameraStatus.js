import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/ServicesProvider';
import { useOnForeground } from '../../hooks/useOnForeground';

const toCameraStatus = permissionStatus =>
  permissionStatus === 'blocked' ? 'denied' : permissionStatus;

/**
 * Asks for the camera permission. `cameraStatus` is 'checking', 'granted',
 * 'denied' or 'unavailable', which `reportCameraError` also sets.
 */
export const useCameraStatus = () => {
  const { permissions } = useServices();
  const [cameraStatus, setCameraStatus] = useState('checking');
  const reportCameraError = useCallback(
    () => setCameraStatus('unavailable'),
    [],
  );

  const applyPermission = useCallback(
    statusPromise =>
      statusPromise.then(
        status => setCameraStatus(toCameraStatus(status)),
        reportCameraError,
      ),
    [reportCameraError],
  );

  useEffect(() => {
    applyPermission(permissions.requestCamera());
  }, [permissions, applyPermission]);

  // The grower may have granted the permission in the system settings.
  useOnForeground(
    useCallback(
      () => applyPermission(permissions.getCameraStatus()),
      [permissions, applyPermission],
    ),
  );

  return { cameraStatus, reportCameraError };
};
