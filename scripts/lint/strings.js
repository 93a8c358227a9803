/** The names of props and fields that a user reads or hears. */
const WORDED =
  /^(?!enterKeyHint)(.*([lL]abel|[tT]itle|[tT]ext|[mM]essage|[hH]int)|alt|body|caption|detail|error|footer|note|placeholder)$/;
const LETTER = '/[A-Za-z]/';
const SENTENCE = '/^[A-Z][a-z]|[a-z] [a-z]/';

/** The options of `i18next/no-literal-string`. */
const literals = {
  mode: 'jsx-only',
  'should-validate-template': true,
  'jsx-attributes': { include: [WORDED] },
  'object-properties': { include: [WORDED] },
  callees: { exclude: [/^(?![^]*\.map$)/] },
  // Punctuation, and names in camel case.
  words: { exclude: [/^(\P{L}|\\n)*$/u, /^[a-z]{2,}([A-Z][a-z]+)+$/] },
};

/** What that rule passes over: elements inside a prop, and a dialog's options. */
const syntax = [
  `JSXAttribute JSXText[value=${LETTER}]`,
  `JSXAttribute JSXAttribute[name.name=${WORDED}] > Literal[value=${LETTER}]`,
  `Property[key.name=${WORDED}] > Literal.value[value=${SENTENCE}]`,
  `CallExpression[callee.name="toast"] > Literal[value=${SENTENCE}]`,
].map(selector => ({ selector, message: 'Take the text from t().' }));

module.exports = { literals, syntax };
