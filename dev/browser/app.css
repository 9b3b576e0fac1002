@font-face {
  font-family: 'Inter-Regular';
  src: url('../../src/resources/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../src/resources/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: 'Inter-Bold';
  src: url('../../src/resources/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-Bold';
  src: url('../../src/resources/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: 'BricolageGrotesque-ExtraBold';
  src: url('../../src/resources/fonts/BricolageGrotesque-ExtraBold.ttf');
}

html,
body {
  margin: 0;
  overscroll-behavior: none;
  -webkit-font-smoothing: antialiased;
}

/* A phone has no text selection, scrollbars or focus outline. */
.screen {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}
.screen * {
  scrollbar-width: none;
}
.screen input {
  outline: none;
}
.screen[inert] {
  visibility: hidden;
}
