export const home = {
  title: 'Home',
  newOrder: 'New order',
  cutoffs: 'Next cut-offs',
  notSubmitted_one: '{{count, number}} line not submitted',
  notSubmitted_other: '{{count, number}} lines not submitted',
} as const;
