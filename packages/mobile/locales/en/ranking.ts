export const ranking = {
  title: 'Ranking',
  filterLabel: 'Who is ranked',
  filters: { all: 'All', male: 'Men', female: 'Women' },
  record: '{{winCount}}W {{lossCount}}L',
  entryLabel: 'Rank {{rank}}: {{name}}, rating {{rating}}, {{tier}}',
  emptyTitle: 'Nobody is ranked yet',
  emptyMessage: 'Players appear here after their first game.',
  emptyAction: 'See sessions',
  emptyFilter: {
    title: 'Nobody in this ranking yet',
    message: 'Players who have not set a gender are ranked under All only.',
    action: 'Show everyone',
  },
  standings: {
    title: 'Standings',
    pointDifference: 'Points {{difference}}',
  },
  visibility: {
    title: 'Ratings and ranking',
    switchLabel: 'Show ratings in {{club}}',
    description:
      'When this is off, nobody in the club sees ratings, the ranking or win probabilities. Pairing still uses ratings.',
    shown: 'Shown',
    hidden: 'Hidden',
    organisersOnly: 'Only organisers can change this',
  },
  errors: { ratings_hidden: 'This club hides its ratings.' },
};
