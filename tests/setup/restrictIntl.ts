// Node implements all of Intl, which would hide a missing polyfill.
const HERMES_INTL_MEMBERS = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

Object.getOwnPropertyNames(Intl)
  .filter(name => !HERMES_INTL_MEMBERS.includes(name))
  .forEach(name => delete Intl[name]);
