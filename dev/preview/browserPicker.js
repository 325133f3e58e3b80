import { resizeInBrowser } from './browserCamera';

function chooseFiles(inputProperties) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...inputProperties });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve([...input.files]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

export const browserPicker = {
  async pickPhotos({ maxCount, longSides }) {
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return Promise.all(files.map((file) => resizeInBrowser(file, longSides)));
  },
  async pickFile() {
    const [file] = await chooseFiles();
    return file ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } : null;
  },
};
