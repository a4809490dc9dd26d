@font-face {
  font-family: Cairo-Regular;
  src: url('../../src/assets/fonts/Cairo-Regular.ttf');
}
@font-face {
  font-family: Cairo-SemiBold;
  src: url('../../src/assets/fonts/Cairo-SemiBold.ttf');
}
@font-face {
  font-family: Cairo-Bold;
  src: url('../../src/assets/fonts/Cairo-Bold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
}
/* A multi-line input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: white !important;
}
* {
  scrollbar-width: none;
}
