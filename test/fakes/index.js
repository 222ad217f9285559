import { randomUUID } from 'node:crypto';
import { createFakeCamera } from './camera';
import { createFakeClock } from './clock';
import { createFakeConnectivity } from './connectivity';
import { createFakeCrashReporter } from './crashReporter';
import { createFakeDateTimePicker } from './dateTimePicker';
import { createFakeDevice } from './device';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFileSharer } from './fileSharer';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakePermissions } from './permissions';
import { createFakePhotoFiles } from './photoFiles';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeReminders } from './reminders';
import { createFakeTextRecognizer } from './textRecognizer';
import { createFakeTokenStorage } from './tokenStorage';

/** An offline en-GB phone with every permission granted. */
export const createFakeServices = (overrides = {}) => {
  const clock = overrides.clock ?? createFakeClock();

  return {
    // Port 0 cannot be connected to, so a request without a test server fails.
    apiBaseUrl: 'http://127.0.0.1:0',
    createId: () => randomUUID(),
    camera: createFakeCamera(),
    clock,
    connectivity: createFakeConnectivity(),
    crashReporter: createFakeCrashReporter(),
    dateTimePicker: createFakeDateTimePicker(),
    device: createFakeDevice(),
    documentPicker: createFakeDocumentPicker(),
    fileSharer: createFakeFileSharer(),
    keyValueStorage: createFakeKeyValueStorage(),
    permissions: createFakePermissions(),
    photoFiles: createFakePhotoFiles(),
    photoPicker: createFakePhotoPicker(),
    reminders: createFakeReminders(clock),
    textRecognizer: createFakeTextRecognizer(),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
};
