const SETTINGS_PAGES = ['application', 'notifications'];

const createPermission = initialStatus => {
  let status = initialStatus;
  let response = 'granted';

  return {
    // Android reports 'blocked' only as the result of a request.
    getStatus: async () => (status === 'blocked' ? 'denied' : status),
    request: async () => {
      if (status === 'denied') {
        status = response;
      }
      return status;
    },
    setStatus: (nextStatus, nextResponse = 'granted') => {
      status = nextStatus;
      response = nextResponse;
    },
  };
};

/**
 * `setCameraStatus(status, response?)` and `setNotificationStatus(status,
 * response?)`: only a 'denied' status shows the system prompt, whose result is
 * `response` ('granted' by default).
 */
export const createFakePermissions = ({
  cameraStatus = 'granted',
  notificationStatus = 'granted',
} = {}) => {
  const camera = createPermission(cameraStatus);
  const notifications = createPermission(notificationStatus);
  const openedSettingsPages = [];

  return {
    getCameraStatus: camera.getStatus,
    requestCamera: camera.request,
    getNotificationStatus: notifications.getStatus,
    requestNotifications: notifications.request,
    openSettings: async page => {
      if (!SETTINGS_PAGES.includes(page)) {
        throw new Error(`page must be one of ${SETTINGS_PAGES}: ${page}`);
      }
      openedSettingsPages.push(page);
    },
    setCameraStatus: camera.setStatus,
    setNotificationStatus: notifications.setStatus,
    openedSettingsPages,
  };
};
