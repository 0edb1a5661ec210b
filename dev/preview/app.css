@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
  user-select: none;
}

/* A phone draws neither scroll bars nor the browser's focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea,
[contenteditable] {
  outline: none;
}

.status-bar,
.home-indicator {
  position: fixed;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  left: 30px;
  translate: 0 -45%;
  color: white;
  font: 14px JetBrainsMono-SemiBold;
}

.status-bar::before {
  content: '9:41';
}

.home-indicator {
  inset: auto 33% 9px;
  height: 5px;
  border-radius: 3px;
  background: #555;
}

/* A multi-line input grows with its text on a phone. */
textarea {
  field-sizing: content;
}

::selection {
  background: color-mix(in srgb, gray 40%, transparent);
}
