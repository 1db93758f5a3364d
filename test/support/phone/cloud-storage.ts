import { phone } from './device';

export const CloudStorageScope = { Documents: 'documents', AppData: 'app_data' };

const failure = (code: string) => Object.assign(new Error(code), { code });
const nameOf = (path: string) => path.replace(/^\/+/, '');

function container(scope: string, { needsFolder = true } = {}) {
  if (scope !== CloudStorageScope.Documents) throw failure('ERR_INVALID_SCOPE');
  if (!phone.iCloud.signedIn) throw failure('ERR_DIRECTORY_NOT_FOUND');
  if (needsFolder && !phone.iCloud.hasDocumentsFolder) throw failure('ERR_READ_ERROR');
  return phone.iCloud;
}

function localFile(path: string, scope: string) {
  const { files, notDownloaded, notListed } = container(scope);
  const name = nameOf(path);
  if (!files.has(name) || notDownloaded.has(name) || notListed.has(name)) throw failure('ERR_FILE_NOT_FOUND');
  return name;
}

function listAsPlaceholders() {
  const { notListed, notDownloaded } = phone.iCloud;
  notListed.forEach((name) => notDownloaded.add(name));
  notListed.clear();
}

// Follows the package's Swift source, which calls FileManager on the app's iCloud container.
export const CloudStorage = {
  isCloudAvailable: async () => phone.iCloud.signedIn,
  async mkdir(_path: string, scope: string) {
    container(scope, { needsFolder: false }).hasDocumentsFolder = true;
  },
  async readdir(_path: string, scope: string) {
    const { files, notDownloaded, notListed } = container(scope);
    return [...files.keys()]
      .filter((name) => !notListed.has(name))
      .map((name) => (notDownloaded.has(name) ? `.${name}.icloud` : name));
  },
  readFile: async (path: string, scope: string) => phone.iCloud.files.get(localFile(path, scope)),
  async writeFile(path: string, text: string, scope: string) {
    if (phone.diskFull) throw failure('ERR_WRITE_ERROR');
    container(scope).files.set(nameOf(path), text);
  },
  unlink: async (path: string, scope: string) => void phone.iCloud.files.delete(localFile(path, scope)),
  async triggerSync(path: string, scope: string) {
    const { files, notDownloaded, notListed } = container(scope);
    if (nameOf(path) === '') return void (phone.online && setTimeout(listAsPlaceholders, 2500));
    if (!files.has(nameOf(path)) || notListed.has(nameOf(path))) throw failure('ERR_FILE_NOT_DOWNLOADABLE');
    if (phone.online) setTimeout(() => notDownloaded.delete(nameOf(path)), 1500);
  },
};
