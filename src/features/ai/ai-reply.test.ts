import * as fc from 'fast-check';

import { readReply, usableReply } from './ai-reply';
import { message } from '../../../test/support/ai-stand-in';

const IDS = Array.from({ length: 30 }, (_, index) => `rock--rock-${index}`);
const pick = (patternId) => ({ patternId, reason: 'Fits.' });
const good = { genre: 'Rock', ranking: [pick(IDS[0])], tips: ['Count in.'] };
const seeded = { seed: 1, numRuns: 300 };

test('the reply is the text block of a finished message', () => {
  expect(readReply(message(good).body)).toEqual(good);
  expect(readReply(message(good, 'max_tokens').body)).toBeNull();
  expect(readReply(message({ ...good, tips: 'Count in.' }).body)).toBeNull();
  expect(readReply('<html>Sign in to this Wi-Fi</html>')).toBeNull();
});

test('unknown and repeated ids are dropped, and the order is kept', () => {
  const ranking = [IDS[2], 'made-up', IDS[1], IDS[2], '__proto__'].map(pick);
  expect(usableReply({ ...good, ranking }, IDS).ranking).toEqual([IDS[2], IDS[1]].map(pick));
});

test('a reply with no known pattern or no genre is of no use', () => {
  expect(usableReply({ ...good, ranking: [pick('made-up')] }, IDS)).toBeNull();
  expect(usableReply({ ...good, genre: ' ' }, IDS)).toBeNull();
});

test('any other body, and any cut of a good reply, is refused without a crash', () => {
  const text = JSON.stringify(good);
  const body = fc.oneof(
    fc.anything(),
    fc.json().map((json) => message(json).body),
    fc.nat(text.length - 1).map((length) => message(text.slice(0, length)).body),
  );
  fc.assert(
    fc.property(body, (received) => readReply(received) === null),
    seeded,
  );
});

test('what is kept of any reply is known, printable and bounded', () => {
  const text = fc
    .tuple(fc.string({ unit: 'binary-ascii' }), fc.nat(100))
    .map(([part, times]) => part.repeat(times));
  const patternId = fc.oneof(fc.constantFrom(...IDS), fc.string());
  const reply = fc.record({
    genre: text.map((tail) => `Rock${tail}`),
    ranking: fc.array(fc.record({ patternId, reason: text }), { maxLength: 100, size: 'max' }),
    tips: fc.array(text, { maxLength: 20, size: 'max' }),
  });
  fc.assert(
    fc.property(reply, (sent) => {
      const ranking = [pick(IDS[0]), ...sent.ranking];
      const kept = usableReply(readReply(message({ ...sent, ranking }).body), IDS);
      const ids = kept.ranking.map((item) => item.patternId);
      expect(ids).toEqual([...new Set(ids)].filter((id) => IDS.includes(id)));
      const words = [kept.genre, ...kept.tips, ...kept.ranking.map(({ reason }) => reason)].join('');
      expect(words).not.toMatch(/\p{Cc}/u);
      expect(words.length).toBeLessThanOrEqual(80 + 8 * 400 + 20 * 240);
    }),
    { ...seeded, numRuns: 100 },
  );
});
