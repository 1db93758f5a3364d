import { DEFAULT_SETTINGS } from './settings';
import { startApp, useFakeClock } from '../../../test/support/app';
import { newPhone, phone } from '../../../test/support/phone/device';

let app;

beforeEach(async () => {
  useFakeClock();
  newPhone();
  app = await startApp();
});

test('a fresh install follows the system language, sorts by date and backs up', () => {
  expect(app.settingsStore.get()).toMatchObject({ language: 'system', sort: 'date', backupEnabled: true });
});

test('changes made at the same moment all outlive a restart', async () => {
  const changes = [
    { language: 'de' },
    { sort: 'name' },
    { folderNumbers: { rock: 21 }, rockConfirmed: true },
  ];
  await Promise.all(changes.map((change) => app.changeSettings(change)));
  expect((await startApp()).settingsStore.get()).toEqual(Object.assign({}, DEFAULT_SETTINGS, ...changes));
});

test('a failed write is reported and changes nothing', async () => {
  phone.storageFull = true;
  expect(await app.changeSettings({ language: 'fr' })).toEqual({ ok: false, problem: 'notSaved' });
  expect(app.settingsStore.get()).toEqual(DEFAULT_SETTINGS);
});

test('a damaged or unknown setting costs no other', async () => {
  await app.changeSettings({ language: 'de', sort: 'name', folderNumbers: { rock: 21 } });
  for (const name of ['theme', 'language']) {
    phone.storage.set(`setting:${name}`, phone.storage.get('setting:sort').replace('"sort"', `"${name}"`));
  }
  phone.storage.set('setting:sort', '{"form');
  expect((await startApp()).settingsStore.get()).toEqual({
    ...DEFAULT_SETTINGS,
    folderNumbers: { rock: 21 },
  });
});

test('damaged folder numbers are no longer confirmed', async () => {
  await app.changeSettings({ folderNumbers: { rock: 21 }, rockConfirmed: true });
  phone.storage.set('setting:folderNumbers', '{"form');
  expect((await startApp()).settingsStore.get()).toEqual(DEFAULT_SETTINGS);
});
