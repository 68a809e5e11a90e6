/* A phone draws no focus outline around a text field. */
input:focus,
textarea:focus {
  outline: none;
}
