import { create, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import type { Language } from '@/constants/languages';
import { AI_MODELS } from '@/data/settings/ai-models';
import { wait } from '@/lib/promises';

import type { AiPayload } from './ai-payload';
import type { AiCallProblem } from './ai-problem';
import { systemPrompt } from './ai-prompt';
import { readReply, REPLY_FORMAT, type AiReply } from './ai-reply';
import { problemInAnswer } from './provider-errors';
import { PROVIDER_URL } from './provider-url';

const TIMEOUT_MS = 30_000;
const RETRY_DELAY_MS = 3000;
// Thinking counts toward this too.
const MAX_TOKENS = 8000;

type Outcome<Value> =
  { readonly ok: true; readonly value: Value } | { readonly ok: false; readonly problem: AiCallProblem };

export interface AiClient {
  rank(payload: AiPayload, options: { model: string; language: Language }): Promise<Outcome<AiReply>>;
  /** Lists the models, which is free. */
  checkKey(): Promise<AiCallProblem | null>;
}

const modelListSchema = z.object({ data: z.array(z.unknown()) });

export function createAiClient(key: string): AiClient {
  const http = create({
    baseURL: PROVIDER_URL,
    // XMLHttpRequest, the default, always follows redirects. `maxRedirects` is lost on React Native's Request.
    adapter: 'fetch',
    fetchOptions: { redirect: 'manual' },
    validateStatus: null,
    headers: {
      authorization: `Bearer ${key}`,
      'anthropic-version': '2026-10-21',
      'anthropic-dangerous-direct-browser-access': 'true',
    },
  });

  async function sendOnce(request: AxiosRequestConfig): Promise<Outcome<unknown>> {
    // axios's own `timeout` needs `signal.reason` to tell it from a lost connection, and React Native has none.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
    try {
      const { status, data } = await http.request<unknown>({ ...request, signal: deadline.signal });
      return status === 200
        ? { ok: true, value: data }
        : { ok: false, problem: problemInAnswer(status, data) };
    } catch {
      return { ok: false, problem: deadline.signal.aborted ? 'timeout' : 'offline' };
    } finally {
      clearTimeout(timer);
    }
  }

  async function send(request: AxiosRequestConfig): Promise<Outcome<unknown>> {
    const first = await sendOnce(request);
    if (first.ok || first.problem !== 'busy') return first;
    await wait(RETRY_DELAY_MS);
    return sendOnce(request);
  }

  return {
    async rank(payload, { model, language }) {
      const answer = await send({
        method: 'POST',
        url: '/v1/messages',
        data: {
          model,
          max_tokens: MAX_TOKENS,
          system: systemPrompt(language),
          messages: [{ role: 'user', content: JSON.stringify(payload) }],
          output_config: { format: REPLY_FORMAT, effort: AI_MODELS.find(({ id }) => id === model)?.effort },
        },
      });
      if (!answer.ok) return answer;
      const reply = readReply(answer.value);
      return reply ? { ok: true, value: reply } : { ok: false, problem: 'badReply' };
    },

    async checkKey() {
      const answer = await send({ method: 'GET', url: '/v1/models' });
      if (!answer.ok) return answer.problem;
      return modelListSchema.safeParse(answer.value).success ? null : 'badReply';
    },
  };
}
