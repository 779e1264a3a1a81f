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

.image-share-sheet {
  box-sizing: border-box;
  width: 100%;
  max-width: 430px;
  margin: auto auto 0;
  padding: 16px;
  border: 0;
  border-radius: 14px 14px 0 0;
  background: #f2f2f7;
}
.image-share-sheet img {
  display: block;
  max-width: 100%;
  max-height: 75vh;
  margin: 0 auto 16px;
}
.image-share-sheet button {
  width: 100%;
  height: 48px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #0060df;
  font: 17px system-ui;
}
