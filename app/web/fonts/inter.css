@import '@fontsource-variable/inter/index.css';

/* A browser tries the last face first, among those that declare the same weights. */
@font-face {
  font-family: 'Inter Variable';
  font-display: swap;
  font-weight: 100 900;
  src: url('./inter-cut-turkish.woff2');
  unicode-range: U+11E-11F, U+130, U+15E-15F, U+20BA;
}

@font-face {
  font-family: 'Inter Variable';
  font-display: swap;
  font-weight: 100 900;
  src: url('./inter-cut-latin.woff2');
  unicode-range: U+20-7E, U+A0-FF, U+131, U+2010-202F, U+20AC, U+2212;
}
