import { chromium } from '@playwright/test';

import { chromiumPath } from '../scripts/chromium-path';
import { bundle } from './support/bundle';
import { testDecoder } from './support/decoder-contract';

let browser;
let page;

beforeAll(async () => {
  browser = await chromium.launch({ executablePath: chromiumPath });
  page = await browser.newPage();
  await page.setContent('<input type="file">');
  const options = { globalName: 'app', resolveExtensions: ['.web.ts', '.ts', '.js'] };
  await page.addScriptTag({ content: bundle('src/core/audio/audio-decoder.web.ts', options) });
});

afterAll(() => browser.close());

// As text, because Babel would rewrite a function into one that needs its helpers.
const DECODE_PICKED_FILE = `app.audioDecoder.decode(URL.createObjectURL(document.querySelector('input').files[0])).then(
  (audio) => new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve({ ...audio, samples: reader.result.split(',')[1] });
    reader.readAsDataURL(new Blob([audio.samples]));
  }),
  ({ problem }) => ({ problem }),
)`;

async function decode(path: string) {
  await page.setInputFiles('input', path);
  const outcome = await page.evaluate(DECODE_PICKED_FILE);
  if (!outcome.samples) throw outcome;
  return {
    ...outcome,
    samples: new Float32Array(new Uint8Array(Buffer.from(outcome.samples, 'base64')).buffer),
  };
}

testDecoder(decode, /Layer II/);
