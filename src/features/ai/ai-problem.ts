/** What a call to the provider can end in. Only the code leaves the client: an HTTP error holds the key. */
export const AI_CALL_PROBLEMS = [
  'offline',
  'keyRejected',
  'noWorkspace',
  'noCredit',
  'usageLimit',
  'requestRefused',
  'busy',
  'timeout',
  'badReply',
  'unknownModel',
  'serviceError',
] as const;

export type AiCallProblem = (typeof AI_CALL_PROBLEMS)[number];

export type AiProblem = AiCallProblem | 'noKey' | 'notSaved';
