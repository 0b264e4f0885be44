export const home = {
  title: 'Home',
  newOrder: 'New order',
  cutoffs: 'Next cut-offs',
  noLines: 'No DC supplies this outlet yet. Contact your administrator.',
} as const;
