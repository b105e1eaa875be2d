@import '../../web/fonts/inter.css';

:root {
  color-scheme: light dark;
  background: light-dark(#f4f6f5, #0e1513);
  -webkit-font-smoothing: antialiased;
}

body {
  margin: 0;
}

#root {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}

#needs-https {
  max-width: 28em;
  margin: auto;
  padding: 24px;
  font:
    18px/1.5 'Inter Variable',
    system-ui;
}

:focus-visible,
:where([data-field-box]:has(> :first-child:focus-visible)) {
  outline: 2px solid light-dark(#0b6e5f, #5cd3bc);
  outline-offset: 1px;
}

[data-field-box]:has(:focus-visible) > :first-child {
  outline: none;
}

#printout {
  display: none;
}

@media print {
  :root:has(#printout) {
    color-scheme: light;
    background: none;
  }

  #printout {
    display: block;
  }

  body:has(> #printout) > :not(#printout) {
    display: none !important;
  }
}
