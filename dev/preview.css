@import '@fontsource-variable/inter';

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  background: light-dark(#dcdce4, #26272f);
}

#phone {
  position: relative;
  width: 100vw;
  height: 100dvh;
  overflow: clip;
}

@media (min-width: 500px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 28px;
    box-shadow: 0 16px 48px rgb(0 0 0 / 0.2);
  }
}

#app {
  display: flex;
  height: 100%;
}

/* Inter stands in for the system font. It runs wider than San Francisco and Roboto. */
#phone * {
  font-family: 'Inter Variable', sans-serif !important;
  scrollbar-width: none;
}

:where(#phone *) {
  letter-spacing: -0.018em;
}

#phone :is(input, textarea) {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
#phone textarea {
  field-sizing: content;
}

/* The browser's header draws an arrow where iOS draws a chevron. */
#phone :is([aria-label='Go back'], [aria-label$=', back']) {
  flex-direction: row;
  align-items: center;
  min-width: 44px;
  min-height: 44px;
  margin-inline: 0;

  & > * {
    display: none;
  }

  &::before {
    content: '';
    width: 11px;
    height: 11px;
    margin-left: 20px;
    border: solid light-dark(#4a45d1, #a5a2ff);
    border-width: 0 0 2.5px 2.5px;
    border-radius: 1.5px;
    transform: rotate(45deg);
  }
}

/* A covered screen keeps its size on a phone. At zero height, a virtualized list mounts every row. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
