@import '../fonts.css';

body {
  margin: 0;
  background: #34322d;
  color: #f6f1e3;
  color-scheme: dark;
  font: 13px JetBrainsMono-Regular;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  min-height: 100vh;
}

iframe {
  max-height: calc(100vh - 36px);
  border: 8px solid #0e0c09;
  border-radius: 44px;
  color-scheme: light dark;
}

aside,
aside label {
  display: grid;
  gap: 6px;
}

aside {
  gap: 14px;
  width: 220px;
}

h1 {
  margin: 0;
  font: 12px PressStart2P-Regular;
}

button,
input,
select {
  min-width: 0;
  padding: 6px;
  font: inherit;
}

/* In a phone-sized window, the app fills the window. */
@media (max-width: 700px) {
  aside {
    display: none;
  }

  iframe {
    width: 100vw;
    height: 100vh;
    max-height: none;
    border: 0;
    border-radius: 0;
  }
}
