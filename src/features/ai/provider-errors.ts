import { z } from 'zod';

import type { AiCallProblem } from './ai-problem';

const PROBLEM_BY_STATUS: Partial<Record<number, AiCallProblem>> = {
  400: 'requestRefused',
  401: 'keyRejected',
  402: 'noCredit',
  403: 'keyRejected',
  404: 'unknownModel',
  429: 'busy',
  503: 'busy',
  504: 'timeout',
  529: 'busy',
};

// A 400 that is the account's doing has no code of its own, only its text.
const ACCOUNT_PROBLEMS: readonly [RegExp, AiCallProblem][] = [
  [/anthropic-workspace-id/i, 'noWorkspace'],
  [/usage limit/i, 'usageLimit'],
  [/credit balance/i, 'noCredit'],
];

const messageSchema = z.object({ error: z.object({ message: z.string() }) });
const spendLimitSchema = z.object({
  error: z.object({ details: z.object({ error_code: z.string().includes('spend_limit') }) }),
});

export function problemInAnswer(status: number, body: unknown): AiCallProblem {
  if (spendLimitSchema.safeParse(body).success) return 'usageLimit';
  const message = (status === 400 && messageSchema.safeParse(body).data?.error.message) || '';
  return (
    ACCOUNT_PROBLEMS.find(([words]) => words.test(message))?.[1] ??
    PROBLEM_BY_STATUS[status] ??
    'serviceError'
  );
}
