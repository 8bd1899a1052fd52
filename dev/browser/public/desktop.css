:root {
  color-scheme: light dark;
}

body {
  display: flex;
  min-height: 100vh;
  align-items: center;
  justify-content: center;
  gap: 32px;
  margin: 0;
  background: light-dark(#dcdcd6, #222826);
  font: 13px/18px system-ui;
}

iframe {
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

#panel {
  width: 300px;
  max-height: 100vh;
  overflow-y: auto;
}

h1 {
  margin: 0;
  font-size: 18px;
}

h2 {
  margin: 14px 0 4px;
  font-size: inherit;
}

label,
.buttons {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: center;
  gap: 4px;
  margin-top: 4px;
}

button,
input,
select {
  width: 100%;
  height: 26px;
  font: inherit;
}

[role='log'] {
  min-height: 6lh;
  white-space: pre-line;
}

@media (width < 760px) {
  iframe {
    width: 100vw;
    height: 100vh;
    margin: 0;
    border: 0;
    border-radius: 0;
  }

  #panel {
    display: none;
  }
}
