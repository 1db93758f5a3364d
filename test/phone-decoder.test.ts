import { pathToFileURL } from 'node:url';

import { audioDecoder } from '@/core/audio/audio-decoder.native';

import { testDecoder } from './support/decoder-contract';
import { buildPhoneDecoder, crashes, decodeAudioData } from './support/phone-decoder';
import { BAD_FILES } from './support/song-files';

jest.mock('react-native-audio-api', () => jest.requireActual('./support/phone-decoder'));

beforeAll(() => void buildPhoneDecoder(), 600_000);
afterEach(() => expect(crashes.splice(0)).toEqual([]));

testDecoder((path) => audioDecoder.decode(pathToFileURL(path).href), /IMA4/);

test.each(BAD_FILES)('the patched decoder survives %s with no preparation', async (_name, _problem, make) => {
  await decodeAudioData(pathToFileURL(make()).href, 22_050).catch(() => null);
  expect(crashes).toEqual([]);
});
