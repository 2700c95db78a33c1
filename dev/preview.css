@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf');
}

@font-face {
  font-family: Inter-Regular;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: #000;
  color-scheme: dark;
}

#root {
  display: flex;
  max-width: 430px;
  margin: auto;
}

/* As on a phone: no scroll bars, no outline on inputs, and icons neither shrink nor sink. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

svg {
  position: relative;
  flex-shrink: 0;
}

textarea {
  field-sizing: content;
}

/* react-native-web ignores the thumbColor of a switch that is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
