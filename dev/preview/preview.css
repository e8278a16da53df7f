/* A phone draws no focus ring and reserves no room for scrollbars. */
* {
  outline: none;
  scrollbar-width: none;
}

/* react-native-web ignores thumbColor while a Switch is on. */
:has(+ input[role='switch']) {
  background-color: white !important;
}
