interface AiModel {
  readonly id: string;
  readonly name: string;
  /** Keeps a larger model's thinking short enough to answer within the timeout. */
  readonly effort?: 'low';
}

/** The first is the default. */
export const AI_MODELS: readonly AiModel[] = [
  { id: 'claude-sonnet-5-6', name: 'Claude Sonnet 5.6', effort: 'low' },
  { id: 'claude-haiku-5-5', name: 'Claude Haiku 5.5' },
  { id: 'claude-opus-5-6', name: 'Claude Opus 5.6', effort: 'low' },
];
