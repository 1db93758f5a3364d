/** A pattern's id as it stands in a route. The router throws on an emoji, whose halves it encodes one by one. */
export const patternSegment = (id: string) =>
  id.replace(/[\ud800-\udfff]/g, (half) => `~${half.charCodeAt(0).toString(16)}`);
