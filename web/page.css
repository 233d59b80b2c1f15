@font-face {
  font-family: 'Roboto-Regular';
  src: url('../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: 'Roboto-Medium';
  src: url('../assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: 'Roboto-Bold';
  src: url('../assets/fonts/Roboto-Bold.ttf');
}

/* Roboto has no Japanese, and a browser would fall back to a regular weight. */
@font-face {
  font-family: 'Roboto-Bold';
  src:
    local('HiraginoSans-W6'), local('YuGothic-Bold'),
    local('NotoSansCJKjp-Bold');
  unicode-range: U+3000-30FF, U+4E00-9FFF, U+FF00-FFEF;
}

@font-face {
  font-family: 'Ionicons';
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000000;
  -webkit-tap-highlight-color: transparent;
}

/* A phone-width column. The transform keeps sheets, which are fixed to the
   viewport and mounted on the body, inside it too. */
body {
  max-width: 480px;
  margin-inline: auto;
  transform: translateX(0);
  outline: 1px solid #1f1f23;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

/* The navigators take a covered screen out of the layout. A list in it would
   then measure every row as zero high, render them all and lose its place, so
   such a screen keeps its size and is only made invisible, as on a phone. */
[aria-hidden='true']:has([data-testid='entry-list']) {
  display: flex !important;
  visibility: hidden;
}
