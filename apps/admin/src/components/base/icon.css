@font-face {
  font-family: Ionicons;
  font-display: block;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

.icon {
  display: inline-block;
  flex: none;
  width: 1em;
  font-family: Ionicons;
  font-weight: 400;
  line-height: 1;
}

.icon::before {
  content: attr(data-glyph);
}
