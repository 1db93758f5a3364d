import { router } from 'expo-router';

/** A pattern's id as it stands in a route. The router throws on an emoji, whose halves it encodes one by one. */
export const patternSegment = (id: string) =>
  id.replace(/[\ud800-\udfff]/g, (half) => `~${half.charCodeAt(0).toString(16)}`);

export const openPattern = (songId: string, patternId: string) =>
  router.navigate({
    pathname: '/song/[id]/[patternId]',
    params: { id: songId, patternId: patternSegment(patternId) },
  });
