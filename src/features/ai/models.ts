/** The first is the default. */
export const AI_MODELS = [
  { id: 'claude-sonnet-5-6', name: 'Claude Sonnet 5.6' },
  { id: 'claude-haiku-5-5', name: 'Claude Haiku 5.5' },
  { id: 'claude-opus-5-6', name: 'Claude Opus 5.6' },
] as const;
