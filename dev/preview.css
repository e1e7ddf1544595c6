/* The browser draws these two controls in its own colours. Phones ignore this file. */
div:has(> input[role='switch']:checked) > div:nth-child(2) {
  background-color: white !important;
}

input:focus-visible,
textarea:focus-visible {
  outline: 2px solid #4d8ee0;
  outline-offset: -2px;
}
