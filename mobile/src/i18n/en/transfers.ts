export const transfers = {
  title: 'Transfers',
  detail: 'Transfer',
  views: {
    incoming: 'Incoming',
    outgoing: 'Outgoing',
    open: 'Open',
    all: 'All',
  },
  empty: {
    incoming: 'No incoming transfers',
    outgoing: 'No outgoing transfers',
    open: 'No open transfers',
    all: 'No transfers yet',
    message:
      'The back office creates transfers. They appear here by themselves.',
  },
  receive: 'Receive',
  from: 'From {{place}}',
  to: 'To {{place}}',
  between: '{{from}} to {{to}}',
} as const;
