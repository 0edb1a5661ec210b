@font-face {
  font-family: PressStart2P-Regular;
  src: url('../../assets/fonts/PressStart2P-Regular.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  src: url('../../assets/fonts/JetBrainsMono-Regular.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../../assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: JetBrainsMono-SemiBold;
  src: url('../../assets/fonts/JetBrainsMono-SemiBold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Italic;
  src: url('../../assets/fonts/JetBrainsMono-Italic.ttf');
}

/* The rich-text input selects these by weight and style, as it does on iOS. */
@font-face {
  font-family: JetBrainsMono-Regular;
  font-weight: bold;
  src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  font-style: italic;
  src: url('../../assets/fonts/JetBrainsMono-Italic.ttf');
}
@font-face {
  font-family: JetBrainsMono-Regular;
  font-weight: bold;
  font-style: italic;
  src: url('../../assets/fonts/JetBrainsMono-BoldItalic.ttf');
}
