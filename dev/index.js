import { registerRootComponent } from 'expo';
import App from '../App';
import { emulateFontScale } from './fontScale';
import { camera } from './standIns/camera';
import { connectivity } from './standIns/connectivity';
import { crashReporter } from './standIns/crashReporter';
import { dateTimePicker } from './standIns/dateTimePicker';
import { device } from './standIns/device';
import { documentPicker } from './standIns/documentPicker';
import { fileSharer } from './standIns/fileSharer';
import { keyValueStorage } from './standIns/keyValueStorage';
import { permissions } from './standIns/permissions';
import { photoFiles } from './standIns/photoFiles';
import { photoPicker } from './standIns/photoPicker';
import { reminders } from './standIns/reminders';
import { textRecognizer } from './standIns/textRecognizer';
import { tokenStorage } from './standIns/tokenStorage';

const DEFAULT_API_PORT = 3000;

const parameters = new URLSearchParams(location.search);
const apiPort = Number(parameters.get('apiPort') ?? DEFAULT_API_PORT);

if (parameters.has('fontScale')) {
  emulateFontScale(Number(parameters.get('fontScale')));
}

const services = {
  apiBaseUrl: `http://${location.hostname}:${apiPort}`,
  createId: () => crypto.randomUUID(),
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

registerRootComponent(() => <App services={services} />);
