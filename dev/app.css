#root {
  display: flex;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* A multi-line input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

input:focus,
textarea:focus {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}
@media (max-width: 320px) {
  body > div[style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }
}

/* A hidden screen keeps its layout, as on a phone. Without a height, FlashList mounts every row. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.picker-input {
  align-self: center;
  margin: 16px 0;
  padding: 12px 16px;
  border: 1px solid #879b97;
  border-radius: 16px;
  background: none;
  font: 21px 'Figtree-SemiBold';
}
