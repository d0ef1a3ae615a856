/* A multiline TextInput grows with its text on a phone. A textarea does so only on request. */
textarea {
  field-sizing: content;
}

/* React Native Web ignores thumbColor while a switch is on, and draws the thumb teal. */
div:has(> input[role='switch']:checked) > div:last-of-type {
  background-color: white !important;
}

/* Initials and column headings set allowFontScaling={false}, which leaves no mark in the DOM. */
[aria-hidden='true'] > [dir] {
  --font-scale: 1;
}
