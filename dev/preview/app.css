html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* A phone draws no scrollbars and no focus ring around a text input. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}
