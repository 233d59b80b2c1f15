export const exporting = {
  title: 'Export & backup',
  format: 'Format',
  formats: {
    csv: {
      name: 'CSV',
      purpose: 'Every entry as a row, for a spreadsheet.',
    },
    pdf: {
      name: 'PDF',
      purpose:
        'A report to print or hand on. Choose one account for a statement.',
    },
    json: {
      name: 'JSON backup',
      purpose: 'All your data in one JSON file that this app can restore.',
    },
  },
  dialects: {
    label: 'Separator',
    comma: 'Comma',
    commaExample: 'For spreadsheets that write 1234.50',
    semicolon: 'Semicolon',
    semicolonExample: 'For spreadsheets that write 1234,50',
  },
  openingRows: 'Opening balances',
  openingRowsHint: 'Adds each account’s balance at the start of the period.',
  noBalances: 'Not available with a search, or a category or type filter.',
  withEntries: 'List every entry',
  withEntriesHint: 'Without them the PDF is a short summary.',
  tooMany:
    'A PDF lists at most {{limit, number}} entries. Use CSV for all of them, or choose a shorter period.',
  search: 'Search: {{text}}',
  nothing: 'Nothing to export',
  nothingHint: 'No entries match, so there is no file to make.',
  tryOther: 'Try another period or fewer filters.',
  lacksMonths:
    'The entries of {{months}} cannot be read, so the file will lack them.',
  save: 'Save to device',
  share: 'Share',
  working: 'Preparing your file',
  saved: 'File saved',
  failed:
    'Couldn’t write the file. Your device may be out of space. Your data is unchanged.',
  pdfFailed:
    'Couldn’t make the PDF. Your device may be out of space. A shorter period may also help.',
  fileNames: {
    csv: 'transactions',
    report: 'report',
    statement: 'statement',
    allTime: 'all',
  },
};
