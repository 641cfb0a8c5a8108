const FONT_FILES = [
  { path: 'roboto/files/roboto-latin-wght-normal.woff2', unicodeRange: 'U+0000-024F, U+2000-206F' },
  {
    path: 'noto-sans-devanagari/files/noto-sans-devanagari-devanagari-wght-normal.woff2',
    unicodeRange: 'U+0900-097F, U+200C-200D',
  },
];

/** Registers Android's system fonts under the family name in react-native-web's font stack. */
export function loadPhoneFonts(panelUrl: string): void {
  for (const { path, unicodeRange } of FONT_FILES) {
    const source = `url(${panelUrl}/fonts/${path})`;
    document.fonts.add(
      new FontFace('Roboto', source, { unicodeRange, weight: '100 900', display: 'swap' }),
    );
  }
}
