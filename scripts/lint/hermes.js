// Node and Chromium have all of this, so no test would notice its use.
const MISSING = 'Hermes does not have it.';
const STALE =
  'Hermes keeps the zone that it started in. Use libs/core/calendar.';
const CLOCK = 'The only clock is services.system.now().';

const LOCAL_FIELDS = ['FullYear', 'Month', 'Date', 'Day', 'Hours', 'Minutes'];

const members = (object, names, message) =>
  names.map(property => ({ ...(object && { object }), property, message }));

const globals = ['structuredClone', 'TextDecoder', 'Buffer'].map(name => ({
  name,
  message: MISSING,
}));

const properties = [
  ...members(null, ['toSorted'], MISSING),
  ...members('AbortSignal', ['timeout', 'any'], MISSING),
  ...members(
    'Intl',
    ['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'],
    MISSING,
  ),
  ...members(
    null,
    [
      ...LOCAL_FIELDS.flatMap(field => [`get${field}`, `set${field}`]),
      'getTimezoneOffset',
      'toDateString',
      'toTimeString',
      'toLocaleDateString',
      'toLocaleTimeString',
    ],
    STALE,
  ),
  ...members('Date', ['now'], CLOCK),
];

const NEW_DATE = 'NewExpression[callee.name="Date"]';
const syntax = [
  { selector: `${NEW_DATE}[arguments.length=0]`, message: CLOCK },
  { selector: `${NEW_DATE}[arguments.length>1]`, message: STALE },
];

module.exports = { globals, properties, syntax };
