@font-face {
  font-family: Nunito-SemiBold;
  src: url('../src/assets/fonts/Nunito-SemiBold.ttf');
}
@font-face {
  font-family: Nunito-ExtraBold;
  src: url('../src/assets/fonts/Nunito-ExtraBold.ttf');
}
@font-face {
  font-family: Nunito-Black;
  src: url('../src/assets/fonts/Nunito-Black.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #050505;
  color-scheme: dark;
}

/* The widest phone that the app is designed for. */
#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}
