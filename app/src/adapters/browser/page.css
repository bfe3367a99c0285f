@import '@fontsource/barlow/400.css';
@import '@fontsource/barlow/600.css';
@import '@fontsource/ibm-plex-mono/500.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
}

/* Each screen scrolls by itself, between its header and its tabs. */
#root {
  display: flex;
  overflow: hidden;
}

body {
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: thin;
}

/* React Native cannot tell keyboard focus from a click. Components give the ring its colour. */
:focus-visible:not(input, textarea) {
  outline-style: solid;
  outline-width: 2px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 1ms !important;
  }
}
