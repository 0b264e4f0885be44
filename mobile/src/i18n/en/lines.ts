export const lines = {
  totals: '{{lines}} · {{pieces}}',
  sum: '{{factors}} = {{pieces}}',
  quantityOf: 'Quantity of {{name}}',
  errors: {
    range: 'Enter {{min, number}} to {{max}}',
    exactly: 'Enter {{max}}',
    not_whole: 'Enter a whole number from {{min, number}} to {{max}}',
    unit_not_allowed: 'Order by the {{units}}',
    or: ' or ',
  },
  held: '{{error}}. Erase it to go on.',
  kept: '{{name}} stays at {{amount}}. {{error}}.',
  notAdded: '{{name}} was not added. {{error}}.',
  removed: '{{name}} removed',
  tooMany: 'At most {{count, number}} lines. Send these and start another.',
  last: 'Last {{amount}}',
  onOrder: '{{amount}} on order',
  usually: 'usually {{amount}}',
  unusual: {
    title: '{{amount}}; usually {{usual}}',
    message: 'That is {{pieces}} of {{name}}, far more than usual.',
    confirm: 'Order {{amount}}',
    change: 'Change it',
  },
  keypad: {
    name: 'Keypad',
    unit: 'Unit',
    erase: 'Erase',
    last: 'Last',
    hide: 'Hide keypad',
    next: 'Next',
  },
  search: {
    label: 'Name or SKU',
    add: 'Add a product: name or SKU',
    none: 'No products match “{{search}}”',
    hint: 'Check the spelling, or try fewer words.',
  },
  empty: {
    title: 'No lines yet',
    message: 'Search for a product, or scan its barcode.',
  },
  loading: {
    starting: 'Loading the catalogue',
    progress:
      'Loading the catalogue: {{done, number}} of {{total, number}} products',
  },
  scan: {
    delisted: '{{name}} is no longer available',
    otherLine: '{{name}} is ordered from {{line}}',
  },
  categories: { label: 'Category', sub: 'Sub-category', usual: 'Usual items' },
  noProducts: {
    title: 'No products here',
    message: 'Choose another category, or search.',
  },
  forWindow: 'For {{window}}',
  noWindow: 'No delivery window',
  notSubmitted_one: '{{count, number}} line not submitted',
  notSubmitted_other: '{{count, number}} lines not submitted',
  unconfirmed: 'Submit not confirmed',
  review_one: 'Review draft · {{count, number}} line',
  review_other: 'Review draft · {{count, number}} lines',
  andMore: 'and {{count, number}} more',
  notices: {
    title: '{{line}} draft',
    replaced: 'You replaced {{by}}’s {{amount}} of {{name}}.',
    late_one:
      '{{count, number}} change of yours came after {{number}} was submitted. It is not in that order; check the new draft.',
    late_other:
      '{{count, number}} changes of yours came after {{number}} was submitted. They are not in that order; check the new draft.',
    discarded_one:
      '{{count, number}} change of yours came after the draft was discarded; check the new draft.',
    discarded_other:
      '{{count, number}} changes of yours came after the draft was discarded; check the new draft.',
    open: 'Open draft',
    dismiss: 'Got it',
  },
} as const;
