import { z } from 'zod';

import { plainLine, shorten } from '@/lib/plain-text';
import { parseJson } from '@/lib/stored-data';

import { CANDIDATE_COUNT } from './ai-payload';

// Several times what the prompt asks for. They bound what one song can take of the storage.
const MAX_GENRE_LENGTH = 80;
const MAX_REASON_LENGTH = 240;
const MAX_TIP_LENGTH = 400;
const MAX_TIPS = 8;

const replySchema = z.object({
  genre: z.string(),
  ranking: z.array(z.object({ patternId: z.string(), reason: z.string() })),
  tips: z.array(z.string()),
});

export type AiReply = z.infer<typeof replySchema>;

const { $schema: _dialect, ...replyJsonSchema } = z.toJSONSchema(replySchema);
export const REPLY_FORMAT = { type: 'json_schema', schema: replyJsonSchema };

const messageSchema = z.object({
  stop_reason: z.literal('end_turn'),
  content: z.array(z.object({ type: z.string(), text: z.string().optional() })),
});

/** Null for a message that was cut short or refused, or whose text is not the JSON asked for. */
export function readReply(body: unknown): AiReply | null {
  const text = messageSchema.safeParse(body).data?.content.find(({ type }) => type === 'text')?.text;
  return replySchema.safeParse(parseJson(text ?? '')).data ?? null;
}

const boundedLine = (text: string, limit: number) => shorten(plainLine(text), limit);

/** Drops unknown and repeated patterns. Null when no pattern or no genre is left. */
export function usableReply(reply: AiReply, catalogIds: readonly string[]): AiReply | null {
  const unranked = new Set(catalogIds);
  const genre = boundedLine(reply.genre, MAX_GENRE_LENGTH);
  const ranking = reply.ranking
    .filter(({ patternId }) => unranked.delete(patternId))
    .slice(0, CANDIDATE_COUNT)
    .map(({ patternId, reason }) => ({ patternId, reason: boundedLine(reason, MAX_REASON_LENGTH) }));
  const tips = new Set(reply.tips.map((tip) => boundedLine(tip, MAX_TIP_LENGTH)).filter(Boolean));
  return genre && ranking.length > 0 ? { genre, ranking, tips: [...tips].slice(0, MAX_TIPS) } : null;
}
