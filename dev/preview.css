/* A multiline TextInput grows with its text on a phone. A textarea does so only on request. */
textarea {
  field-sizing: content;
}

/* React Native Web ignores thumbColor while a switch is on, and draws the thumb teal. */
div:has(> input[role='switch']:checked) > div:last-of-type {
  background-color: white !important;
}
