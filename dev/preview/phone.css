@font-face {
  font-family: Poppins-Regular;
  src: url('../../src/assets/fonts/Poppins-Regular.ttf');
}

@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  display: flex;
  height: 100%;
  overflow: auto;
  background: #3a4250;
}

/* The body is the phone, since modals mount there and not in #root. */
body {
  width: 100%;
  height: 100%;
  margin: auto;
  /* Keeps fixed-position modals inside the frame. */
  contain: strict;
}

#root {
  display: flex;
  flex-direction: column;
  height: 100%;
}

@media (min-width: 500px) {
  body {
    width: 390px;
    height: 844px;
    max-height: 100%;
    border-radius: 24px;
    box-shadow: 0 0 0 8px #06090d;
  }
}

/* The app marks the focused field itself. */
input,
textarea {
  outline: none;
}
