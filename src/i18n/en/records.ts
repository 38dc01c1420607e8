export const records = {
  title: 'RECORDS',
  distances: {
    '1k': '1K',
    mile: 'MILE',
    '5k': '5K',
    '10k': '10K',
    half: 'HALF',
    marathon: 'MARATHON',
  },
  recordLabel: '{{distance}} record, {{time}}',
  noRecordLabel: '{{distance}}, no record yet',
  searching: 'SEARCHING YOUR RUNS',
  newRecord_one: 'NEW RECORD',
  newRecord_other: '{{count}} NEW RECORDS',
  first: 'YOUR FIRST',
  faster: '{{gap}} FASTER',
} as const;
