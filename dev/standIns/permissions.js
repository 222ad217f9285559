// The localStorage keys 'permission.camera' and 'permission.notifications'
// hold a status. 'undetermined' reads as 'denied' until a request grants it;
// a request leaves every other status unchanged.
const readStatus = name =>
  localStorage.getItem(`permission.${name}`) ?? 'granted';

const getStatus = async name =>
  readStatus(name) === 'undetermined' ? 'denied' : readStatus(name);

const requestPermission = async name => {
  if (readStatus(name) === 'undetermined') {
    localStorage.setItem(`permission.${name}`, 'granted');
  }
  return readStatus(name);
};

export const permissions = {
  getCameraStatus: () => getStatus('camera'),
  requestCamera: () => requestPermission('camera'),
  getNotificationStatus: () => getStatus('notifications'),
  requestNotifications: () => requestPermission('notifications'),
  openSettings: async page => console.info(`Opened system settings: ${page}`),
};
