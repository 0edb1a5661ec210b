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
