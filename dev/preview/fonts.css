@font-face {
  font-family: 'Outfit-Regular';
  src: url('../../assets/fonts/Outfit-Regular.ttf');
}

@font-face {
  font-family: 'Outfit-Medium';
  src: url('../../assets/fonts/Outfit-Medium.ttf');
}

@font-face {
  font-family: 'Outfit-SemiBold';
  src: url('../../assets/fonts/Outfit-SemiBold.ttf');
}

@font-face {
  font-family: 'Outfit-Bold';
  src: url('../../assets/fonts/Outfit-Bold.ttf');
}

@font-face {
  font-family: 'Outfit-ExtraBold';
  src: url('../../assets/fonts/Outfit-ExtraBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
