/* A browser's own looks for two controls, brought closer to a phone's. */
input[role='searchbox'] {
  outline: none;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fffbf2 !important;
}

/* As on a phone, a screen behind another keeps its layout. A list of no height draws every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
