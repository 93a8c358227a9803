/* As on a phone, a font's family is the name of its file. */
@font-face {
  font-family: Inter-Regular;
  src: url('../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('../assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-ExtraBold;
  src: url('../assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: NotoSansArabic-Regular;
  src: url('../assets/fonts/NotoSansArabic-Regular.ttf');
}

@font-face {
  font-family: NotoSansArabic-SemiBold;
  src: url('../assets/fonts/NotoSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: NotoSansArabic-ExtraBold;
  src: url('../assets/fonts/NotoSansArabic-ExtraBold.ttf');
}

@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}
