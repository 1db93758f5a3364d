import { bundledCatalog } from '@/core/catalog/catalog';

import { buildPayload } from './ai-payload';
import { message } from '../../../test/support/ai-stand-in';
import { aSong } from '../../../test/support/songs';

const reply = { genre: 'Chanson française', ranking: [], tips: [] };
const mockBody = JSON.stringify(message(reply).body);
const mockStart = jest.fn();
const mockCancel = jest.fn();

// Only the native end is replaced: React Native's Request and Expo's fetch are the ones that phones run.
jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => {
  function NativeResponse() {}
  Object.assign(NativeResponse.prototype, {
    status: 200,
    _rawHeaders: [['content-type', 'application/json']],
    text: async () => mockBody,
    addListener() {},
  });
  function NativeRequest() {
    this.start = mockStart;
    this.cancel = mockCancel;
  }
  return { ExpoFetchModule: { NativeResponse, NativeRequest } };
});

const payload = buildPayload(aSong({ title: 'Été 🎸' }), bundledCatalog);
let client;

beforeEach(() => {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  // React Native's own, whose signal has no `reason`.
  const { AbortController, AbortSignal } = jest.requireActual('abort-controller/dist/abort-controller');
  Object.assign(globalThis, { Headers, Request, Response, AbortController, AbortSignal });
  globalThis.fetch = jest.requireActual('expo/src/winter/fetch/fetch').fetch;
  client = jest.requireActual('./ai-client').createAiClient('sk-ant-abc');
});

test('the request reaches the native side whole, and may not follow a redirect', async () => {
  expect(await client.rank(payload, { model: 'claude-haiku-5-5', language: 'fr' })).toEqual({
    ok: true,
    value: reply,
  });

  const [url, init, body] = mockStart.mock.calls[0];
  expect(url).toBe('https://api.anthropic.com/v1/messages');
  expect(init).toMatchObject({ method: 'POST', redirect: 'manual' });
  expect(Object.fromEntries(init.headers)).toMatchObject({
    authorization: 'Bearer sk-ant-abc',
    'content-type': 'application/json',
  });
  expect(JSON.parse(JSON.parse(Buffer.from(body).toString()).messages[0].content)).toEqual(payload);
});

test('no answer in 30 s is a timeout, and not a lost connection', async () => {
  jest.useFakeTimers();
  mockStart.mockReturnValue(
    new Promise((_, reject) => mockCancel.mockImplementation(() => reject(new Error('Canceled')))),
  );
  const asking = client.rank(payload, { model: 'claude-haiku-5-5', language: 'en' });
  await jest.advanceTimersByTimeAsync(30_000);
  expect(await asking).toEqual({ ok: false, problem: 'timeout' });
});
