// The browser's twin. Its picker makes no copy, only a URL that ends with the page.
export const adoptCopy = (uri: string) => uri;

export const discardCopy = (uri: string) => URL.revokeObjectURL(uri);

export const discardLeftoverCopies = () => {};
