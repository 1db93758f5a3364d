import './support/phone/native-views';

import { fireEvent, screen } from 'expo-router/testing-library';

import { fileWith } from './support/backups';
import { cardFiles, writeCard } from './support/card';
import { phone, tempFolder } from './support/phone/device';
import { backupText } from './support/records';
import { control, openScreen, pass, pressBack, tap, textsOf } from './support/screens';
import { anAiResult, aSong } from './support/songs';

const onAndroid = process.env.EXPO_OS === 'android';
const opener = aSong({ title: 'Opener', createdAt: '2026-03-02T12:00:00.000Z' });
const encore = aSong({ title: 'Été', aiResult: anAiResult() });
const expectText = (text: string | RegExp) => expect(screen.getByText(text)).toBeOnTheScreen();

const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

afterEach(() => expect(complaints.flatMap(({ mock }) => mock.calls.splice(0))).toEqual([]));

describe('AI', () => {
  test('shows saved advice, leads to Settings for a key, and keeps that in the keychain alone', async () => {
    await openScreen(`/song/${encore.id}`, [encore]);
    expect(textsOf('ai-genre')).toEqual(['Heartland rock']);
    await tap(control('Re-analyze with AI', 'link'));
    expect(screen).toHavePathname('/settings');

    const field = screen.getByLabelText('Anthropic API key');
    expect(field).toHaveProp('secureTextEntry', true);
    fireEvent.changeText(field, ' sk-ant-abc\n');
    await tap(control('Save'));
    expect([...phone.keychain.values()]).toMatchObject([{ value: 'sk-ant-abc' }]);
    expect([...phone.storage.values()].join()).not.toContain('sk-ant-abc');

    phone.online = false;
    await tap(control('Songs', 'tab'));
    await tap(screen.getByTestId('song-row'));
    await tap(control('Re-analyze with AI'));
    expectText('No connection');
  });
});

describe('Pedal', () => {
  test('imports a card, and renumbers a folder on a number pad', async () => {
    await openScreen('/pedal');
    expectText('236 patterns · 26 folders');
    const card = cardFiles([{ name: 'My Set', songs: [{ name: 'One' }] }]);
    phone.nextPickedFolder = writeCard(card, tempFolder());
    await tap(control('Import my card'));
    expectText('1 pattern · 1 folder');

    await tap(control(/My Set/));
    const field = screen.getByLabelText('Folder number');
    expect(field).toHaveProp('inputMode', 'numeric');
    fireEvent.changeText(field, '129');
    await tap(control('Save'));
    expectText('1 pattern · MSB 1 · LSB 0');
  });
});

describe('Settings', () => {
  test('names the platform’s backup, says when it is paused, and restores from a file', async () => {
    await openScreen('/settings', [opener]);
    phone.diskFull = true;
    await tap(control('Claude Haiku 5.5', 'radio'));
    await pass(5000);
    expectText(onAndroid ? 'Android backup' : 'iCloud');
    expect(screen.queryAllByText('Choose backup folder')).toHaveLength(onAndroid ? 1 : 0);
    expectText('Backup paused');
    phone.diskFull = false;
    await tap(control('Try again'));
    expectText(/^Last backup: /);

    phone.nextPickedFile = { path: fileWith(backupText([encore])) };
    await tap(control('Restore from a file'));
    expectText('Songs added: 1. Updated: 0.');
  });

  test('leads to About, and changes the language', async () => {
    await openScreen('/settings');
    await tap(control('About', 'link'));
    expectText(/not affiliated with or endorsed by Singular Sound/);
    await pressBack();
    await tap(control('Deutsch', 'radio'));
    expect(control('Einstellungen', 'heading')).toBeOnTheScreen();
  });
});
