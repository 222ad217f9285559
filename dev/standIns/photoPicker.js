import { chooseFile } from '../browserFiles';
import { loadSamplePhotos } from '../samplePhotos';
import { permissions } from './permissions';

const FILE_CHOICE = 'file';

const renderSampleButton = ({ fileName, uri }) =>
  `<button value="${uri}"><img src="${uri}" alt="" loading="lazy" />${fileName}</button>`;

/** Resolves to a sample's uri, FILE_CHOICE, or '' when cancelled. */
const showPhotoDialog = samples =>
  new Promise(resolve => {
    const dialog = document.createElement('dialog');
    dialog.className = 'photo-dialog';
    dialog.ariaLabel = 'Sample photos';
    dialog.innerHTML = `
      <h1>Sample photos</h1>
      <form method="dialog">
        <button value="${FILE_CHOICE}">File from disk</button>
        <button value="">Cancel</button>
        ${samples.map(renderSampleButton).join('')}
      </form>`;
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
    document.body.append(dialog);
    dialog.showModal();
  });

const choosePhoto = async () => {
  const choice = await showPhotoDialog(await loadSamplePhotos());
  if (choice !== FILE_CHOICE) {
    return choice || null;
  }
  const file = await chooseFile('image/*');
  return file && URL.createObjectURL(file);
};

const takePhoto = async () => {
  const status = await permissions.getCameraStatus();
  if (status !== 'granted') {
    throw Object.assign(new Error(`Camera permission is ${status}`), {
      code: status === 'unavailable' ? 'camera_unavailable' : 'permission',
    });
  }
  return choosePhoto();
};

export const photoPicker = { choosePhoto, takePhoto };
