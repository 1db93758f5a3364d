export const patternWithId = (catalog, id) => catalog.patterns.find((pattern) => pattern.id === id);
