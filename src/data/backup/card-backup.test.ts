import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { pass, startApp, useFakeClock } from '../../../test/support/app';
import { fileWith } from '../../../test/support/backups';
import { cardFiles, writeCard } from '../../../test/support/card';
import { localBackupStore, textsIn } from '../../../test/support/local-backup-store';
import { newPhone, phone, tempFolder } from '../../../test/support/phone/device';

let app, folder;

const restart = async () => (app = await startApp({ backupStores: [localBackupStore(folder)] }));
const catalog = () => app.catalogStore.get();
const folderNumbers = () => catalog().folders.map(({ name, number }) => `${number}. ${name}`);

async function moveToNewPhone() {
  await pass(5000);
  newPhone();
  await restart();
  await pass(5000);
}

async function importCard(...names) {
  const files = cardFiles(names.map((name) => ({ name, songs: [{ name: `${name} 1` }] })));
  phone.nextPickedFolder = writeCard(files, tempFolder());
  const outcome = await app.importCard();
  expect((outcome.problem === 'notConfirmed' ? await app.putCardInUse(outcome.card) : outcome).ok).toBe(true);
}

beforeEach(async () => {
  useFakeClock();
  folder = tempFolder();
  newPhone();
  await restart();
  await importCard('Set', 'Rock');
  await app.setFolderNumber('rock', 7);
  await pass(5000);
});

test('a new phone gets the card, at the folder numbers that were set', async () => {
  const onOldPhone = catalog();
  await moveToNewPhone();
  expect((await app.restoreFromBackup()).ok).toBe(true);
  await restart();
  expect(folderNumbers()).toEqual(['1. Set', '7. Rock']);
  expect(catalog()).toEqual(onOldPhone);
});

test('an unchanged card is not written again', async () => {
  const files = readdirSync(folder);
  await restart();
  await pass(5000);
  expect(readdirSync(folder)).toEqual(files);
});

test('an older backup replaces neither a later import nor the return to the bundled catalog', async () => {
  phone.nextPickedFile = { path: fileWith(textsIn(folder)[0]) };
  await importCard('Blues');
  await app.restoreFromFile();
  expect(folderNumbers()).toEqual(['1. Blues']);

  await app.removeCard();
  await restart();
  await app.restoreFromFile();
  expect([catalog().source, app.cardLostStore.get()]).toEqual(['bundled', false]);
  await moveToNewPhone();
  await app.restoreFromBackup();
  expect(catalog().source).toBe('bundled');
});

test('a card that was damaged on the phone stays in the backup, and comes back from it', async () => {
  const cardFolder = join(phone.root(), 'documents/card');
  writeFileSync(join(cardFolder, readdirSync(cardFolder)[0]), '{"format":1');
  await restart();
  await pass(5000);
  await app.restoreFromBackup();
  expect([folderNumbers(), app.cardLostStore.get()]).toEqual([['1. Set', '7. Rock'], false]);
});

test('a card that cannot be stored fails the restore', async () => {
  await moveToNewPhone();
  phone.diskFull = true;
  expect(await app.restoreFromBackup()).toEqual({ ok: false, problem: 'notSaved' });
});

test.each([[{ folders: [] }], [{ folderNumbers: { rock: 0 } }], [{ columns: [] }]])(
  'a backup whose card has %j is damaged',
  async (damage) => {
    const backup = JSON.parse(textsIn(folder)[0]);
    Object.assign(backup.collections.card[0].fields.card.value, damage);
    phone.nextPickedFile = { path: fileWith(JSON.stringify(backup)) };
    expect(await app.restoreFromFile()).toEqual({ ok: false, problem: 'damaged' });
  },
);
