import { bundledCatalog } from '@/core/catalog/catalog';

import { buildPayload } from './ai-payload';
import { message } from '../../../test/support/ai-stand-in';
import { anAnalysis } from '../../../test/support/analyses';

const reply = { genre: 'Chanson française', ranking: [], tips: [] };
const mockBody = JSON.stringify(message(reply).body);
const mockStart = jest.fn();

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
  }
  return { ExpoFetchModule: { NativeResponse, NativeRequest } };
});

test('the request reaches the native side whole, and may not follow a redirect', async () => {
  const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  Object.assign(globalThis, { Headers, Request, Response });
  globalThis.fetch = jest.requireActual('expo/src/winter/fetch/fetch').fetch;

  const payload = buildPayload(anAnalysis({ title: 'Été 🎸' }), bundledCatalog);
  const client = jest.requireActual('./ai-client').createAiClient('sk-ant-abc');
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
