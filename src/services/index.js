import { randomUUID } from 'expo-crypto';

import { camera } from './camera';
import { connectivity } from './connectivity';
import { crashReporter } from './crashReporter';
import { dateTimePicker } from './dateTimePicker';
import { device } from './device';
import { documentPicker } from './documentPicker';
import { fileSharer } from './fileSharer';
import { keyValueStorage } from './keyValueStorage';
import { permissions } from './permissions';
import { photoFiles } from './photoFiles';
import { photoPicker } from './photoPicker';
import { reminders } from './reminders';
import { textRecognizer } from './textRecognizer';
import { tokenStorage } from './tokenStorage';

export const services = {
  // Inlined by the bundler; scripts/checkApiUrl.mjs guards release builds.
  apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
  createId: randomUUID,
  clock: { now: () => Date.now() },
  camera,
  connectivity,
  crashReporter,
  dateTimePicker,
  device,
  documentPicker,
  fileSharer,
  keyValueStorage,
  permissions,
  photoFiles,
  photoPicker,
  reminders,
  textRecognizer,
  tokenStorage,
};
