/* Makes the browser preview behave as a phone does. Phones ignore this file. */

/* A covered screen or tab keeps its layout. At a height of zero, its lists would render every row. */
div[style*='display: none']:is([aria-hidden='true'], [style*='z-index: -1']) {
  display: flex !important;
  visibility: hidden;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  background-color: white !important;
}

input:focus-visible,
textarea:focus-visible {
  outline: 2px solid #4d8ee0;
  outline-offset: -2px;
}
