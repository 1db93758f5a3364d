import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { BrowserContext, Page } from '@playwright/test';
import { z } from 'zod';

// Anthropic's Messages API on loopback, written from the types and errors of its SDK 1.25.0.

export const VALID_KEY = 'sk-ant-stand-in-0123456789abcdef';

const MODELS = ['claude-sonnet-5-6', 'claude-haiku-5-5', 'claude-opus-5-6'];

const closedSchema = z.lazy(() =>
  z.union([
    z.strictObject({ type: z.literal('string') }),
    z.strictObject({ type: z.literal('array'), items: closedSchema }),
    z.strictObject({
      type: z.literal('object'),
      properties: z.record(z.string(), closedSchema),
      required: z.array(z.string()),
      additionalProperties: z.literal(false),
    }),
  ]),
);

const messageRequest = z.strictObject({
  model: z.string(),
  max_tokens: z.int().positive(),
  system: z.string(),
  messages: z.tuple([z.strictObject({ role: z.literal('user'), content: z.string() })]),
  output_config: z.strictObject({
    format: z.strictObject({ type: z.literal('json_schema'), schema: closedSchema }),
    effort: z.enum(['low', 'medium', 'high', 'xhigh', 'max']).optional(),
  }),
});

export interface Answer {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
}

const error = (status: number, type: string, more = {}): Answer => ({
  status,
  body: { type: 'error', request_id: 'req_1', error: { type, message: type, ...more } },
});

const refusal = (text: string) => error(400, 'invalid_request_error', { message: text });

export const message = (reply: unknown, stopReason = 'end_turn'): Answer => ({
  status: 200,
  body: {
    id: 'msg_1',
    type: 'message',
    role: 'assistant',
    stop_reason: stopReason,
    content: [
      { type: 'thinking', thinking: '', signature: 'x' },
      { type: 'text', text: typeof reply === 'string' ? reply : JSON.stringify(reply) },
    ],
  },
});

const FAULTS = {
  forbidden: error(403, 'permission_error'),
  noCredit: error(402, 'billing_error'),
  spendLimit: error(429, 'rate_limit_error', { details: { error_code: 'enforced_spend_limit_reached' } }),
  lowBalance: refusal('Your credit balance is too low to access the Anthropic API.'),
  usageLimit: refusal('You have reached your specified API usage limits.'),
  noWorkspace: refusal('The anthropic-workspace-id header is required for this key.'),
  badRequest: refusal('max_tokens: too large'),
  busy: error(429, 'rate_limit_error'),
  overloaded: error(529, 'overloaded_error'),
  serviceError: error(500, 'api_error'),
  gatewayTimeout: error(504, 'timeout_error'),
  badReply: message('Sure! Try a rock beat.'),
  refusal: message('', 'refusal'),
};

/** `hang` never answers, and `drop` cuts the connection. */
type Planned = keyof typeof FAULTS | 'hang' | 'drop' | Answer | Promise<Answer>;

export interface SeenRequest {
  method: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: any;
}

export async function startAiStandIn() {
  const requests: SeenRequest[] = [];
  const planned: Planned[] = [];
  let answered = 0;

  /** The ten best candidates in reverse. The genre is "Heartland rock", then "Heartland rock 2" and so on. */
  function advise({ candidates }): Answer {
    answered++;
    return message({
      genre: answered === 1 ? 'Heartland rock' : `Heartland rock ${answered}`,
      ranking: candidates
        .slice(0, 10)
        .reverse()
        .map(({ patternId, name }) => ({ patternId, reason: `${name} sits well under the vocal.` })),
      tips: ['Tap once for a fill before each chorus.', 'Hold for a transition into the bridge.'],
    });
  }

  function answer({ method, url, headers, body }: SeenRequest): Planned {
    // Some gateways echo the key, and the app must not pass that on.
    if (headers.authorization !== `Bearer ${VALID_KEY}`) {
      return error(401, 'authentication_error', { message: `Invalid key: ${headers.authorization}` });
    }
    const fromBrowserUnasked =
      headers.origin && headers['anthropic-dangerous-direct-browser-access'] !== 'true';
    if (headers['anthropic-version'] !== '2026-10-21' || fromBrowserUnasked) {
      return error(400, 'invalid_request_error');
    }
    if (method === 'GET' && url === '/v1/models') {
      return planned.shift() ?? { status: 200, body: { data: MODELS.map((id) => ({ id, type: 'model' })) } };
    }
    if (method !== 'POST' || url !== '/v1/messages') return error(404, 'not_found_error');
    if (headers['content-type'] !== 'application/json' || !messageRequest.safeParse(body).success) {
      return error(400, 'invalid_request_error');
    }
    if (!MODELS.includes(body.model)) return error(404, 'not_found_error');
    return planned.shift() ?? advise(JSON.parse(body.messages[0].content));
  }

  const server = createServer(async (incoming, response) => {
    const text = Buffer.concat(await incoming.toArray()).toString();
    const { method, url, headers } = incoming;
    const request = { method, url, headers, body: text ? JSON.parse(text) : null };
    requests.push(request);
    const plan = await answer(request);
    if (plan === 'hang') return;
    if (plan === 'drop') return void response.destroy();
    const { status, body, headers: extra } = typeof plan === 'string' ? FAULTS[plan] : plan;
    response.writeHead(status, {
      'content-type': 'application/json',
      'access-control-allow-origin': '*',
      ...extra,
    });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    requests,
    /** What the next well-formed requests with the valid key get, in order. */
    next: (...answers: Planned[]) => void planned.push(...answers),
    /** Sends a browser's calls to the provider here, so that none leaves the machine. */
    serve: (browser: Page | BrowserContext) =>
      browser.route('https://api.anthropic.com/**', async (route) => {
        const target = url + new URL(route.request().url()).pathname;
        try {
          await route.fulfill({ response: await route.fetch({ url: target, maxRedirects: 0, timeout: 0 }) });
        } catch {
          await route.abort().catch(() => undefined);
        }
      }),
    close() {
      server.closeAllConnections();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
