export default {
  decimalPoint: 'Decimal point',
  clear: 'Clear',
  backspace: 'Backspace',
  copied: 'Copied {{number}}',
  clipboardEmpty: 'There is nothing to paste.',
  clipboardTooLong: 'The copied text is too long to paste.',
  ambiguousTitle: 'Which do you mean?',
  ambiguousMessage: '“{{text}}” means different numbers in different countries.',
};
