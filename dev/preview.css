/* A multiline TextInput grows with its text on a phone. A textarea does so only on request. */
textarea {
  field-sizing: content;
}
