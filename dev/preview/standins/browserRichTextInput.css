/* The phone draws an unticked box as an outline in the text colour. A browser fills it with white. */
[contenteditable] input[type='checkbox']:not(:checked) {
  appearance: none;
  border: 2px solid;
  border-radius: 3px;
  color: inherit;
}
