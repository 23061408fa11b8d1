[style*='direction: ltr'] {
  --start-side: left;
}

[style*='direction: rtl'] {
  --start-side: right;
}

/* Android takes a text's alignment and margins from its container, a browser from its script. */
:is(div, h1)[dir='auto']:not(.text-center) {
  direction: inherit;
  unicode-bidi: plaintext;
  text-align: var(--start-side);
}

/* Android aligns the hint of an empty field by its script, a browser always to the left. */
:is(input, textarea):placeholder-shown {
  direction: inherit;
}

/* Android mirrors the slider. Its web version cannot, so the row with its labels stays as is. */
div:has(> [dir='auto'] + div > [role='slider']) {
  direction: ltr;
}

/* Android draws the scripts that a font lacks in that font's weight, a browser in the regular one. */
.font-display,
.font-strong {
  font-weight: 700;
  font-synthesis: none;
}
