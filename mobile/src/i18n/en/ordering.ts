export const ordering = {
  waitingDraft_one: '{{line}} draft · {{count, number}} change',
  waitingDraft_other: '{{line}} draft · {{count, number}} changes',
  removed: 'Removed',
} as const;
