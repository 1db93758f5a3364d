/** What a call to the provider can end in. Only the code leaves the client: an HTTP error holds the key. */
export type AiCallProblem =
  'offline' | 'keyRejected' | 'noCredit' | 'busy' | 'timeout' | 'badReply' | 'unknownModel' | 'serviceError';

export type AiProblem = AiCallProblem | 'noKey' | 'notSaved';
