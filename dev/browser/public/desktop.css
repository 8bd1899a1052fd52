@font-face {
  font-family: Inter;
  src: url(/fonts/Inter-Regular.ttf);
}

@font-face {
  font-family: Inter;
  font-weight: bold;
  src: url(/fonts/Inter-SemiBold.ttf);
}

:root {
  color-scheme: light dark;
}

body {
  display: flex;
  min-height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 40px;
  margin: 0;
  background: light-dark(#e3e1d8, #27302d);
  color: light-dark(#17201e, #f1f3ef);
  font:
    13px/18px Inter,
    system-ui;
}

main {
  flex: none;
  width: 390px;
  /* A short window gets a shorter phone, so that the tab bar stays in view. */
  height: clamp(568px, 100vh - 44px, 844px);
  margin: 12px 0;
  border: 10px solid #050706;
  border-radius: 56px;
  background: #050706;
  box-shadow: 0 16px 48px #0004;
}

iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  /* With `border-radius`, Chromium sometimes paints the corners white. */
  clip-path: inset(0 round 46px);
}

aside {
  box-sizing: border-box;
  width: 340px;
  /* A fixed height keeps the heading in place while the controls load. */
  height: min(680px, 100vh - 24px);
  padding: 16px 20px;
  overflow-y: auto;
  border-radius: 20px;
  background: light-dark(#f6f4ee, #18211f);
}

h1 {
  margin: 0 0 4px;
  font-size: 17px;
}

h2 {
  margin: 11px 0 0;
  color: light-dark(#0b6557, #74dcc5);
  font-size: inherit;
}

p,
[role='log'] {
  margin: 0;
  color: light-dark(#59635f, #a0aca8);
}

[role='log'] {
  white-space: pre-line;
}

label,
.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
  gap: 3px;
  margin-top: 3px;
}

input {
  width: 100%;
  font: inherit;
}

button,
select,
::file-selector-button {
  width: 100%;
  height: 25px;
  padding: 0 6px;
  border: 1px solid light-dark(#cfccc1, #3a4743);
  border-radius: 7px;
  background: light-dark(#fff, #242f2c);
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
  cursor: pointer;
}

button:hover,
select:hover,
::file-selector-button:hover {
  border-color: currentColor;
}

@media (width < 760px) {
  main {
    width: 100vw;
    height: 100vh;
    margin: 0;
    border: 0;
    border-radius: 0;
  }

  iframe {
    clip-path: none;
  }

  aside {
    display: none;
  }
}
