/* A phone draws no focus ring and reserves no room for scrollbars. */
* {
  outline: none;
  scrollbar-width: none;
}
