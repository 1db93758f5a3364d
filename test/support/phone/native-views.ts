// What the screens need of native code, for jest-expo. Import it before them.

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-audio-api', () => jest.requireActual('./audio-api'));

// Nothing is laid out here, so a list is told that it is one screen high and that each row fits.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(840),
    measureFirstChildLayout: box(840),
    measureItemLayout: box(70),
  };
});

// Hermes has none of these.
for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Segmenter',
  'Locale',
]) {
  delete Intl[name];
}
delete Array.prototype.toSorted;
