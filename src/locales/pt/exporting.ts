export const exporting = {
  title: 'Exportação e backup',
  format: 'Formato',
  formats: {
    csv: {
      name: 'CSV',
      purpose: 'Um lançamento por linha, para planilhas.',
    },
    pdf: {
      name: 'PDF',
      purpose:
        'Um relatório para imprimir ou enviar. Escolha uma só conta para gerar um extrato.',
    },
    json: {
      name: 'Backup JSON',
      purpose:
        'Todos os seus dados em um arquivo JSON que este app pode restaurar.',
    },
  },
  dialects: {
    label: 'Separador',
    comma: 'Vírgula',
    commaExample: 'Para planilhas que usam 1234.50',
    semicolon: 'Ponto e vírgula',
    semicolonExample: 'Para planilhas que usam 1234,50',
  },
  openingRows: 'Saldos iniciais',
  openingRowsHint: 'Inclui o saldo de cada conta no início do período.',
  noBalances: 'Indisponível com uma busca ou um filtro de categoria ou tipo.',
  withEntries: 'Listar todos os lançamentos',
  withEntriesHint: 'Sem eles, o PDF é um breve resumo.',
  tooMany:
    'Um PDF lista no máximo {{limit, number}} lançamentos. Use CSV para ter todos ou escolha um período menor.',
  search: 'Busca: {{text}}',
  nothing: 'Nada para exportar',
  nothingHint: 'Nenhum lançamento encontrado, então não há arquivo a gerar.',
  tryOther: 'Tente outro período ou menos filtros.',
  lacksMonths:
    'Os lançamentos de {{months}} não podem ser lidos e ficarão fora do arquivo.',
  save: 'Salvar no aparelho',
  share: 'Compartilhar',
  working: 'Preparando seu arquivo',
  saved: 'Arquivo salvo',
  failed:
    'Não foi possível gravar o arquivo. O aparelho pode estar sem espaço. Seus dados não mudaram.',
  pdfFailed:
    'Não foi possível gerar o PDF. O aparelho pode estar sem espaço. Um período menor também pode ajudar.',
  fileNames: {
    csv: 'lancamentos',
    report: 'relatorio',
    statement: 'extrato',
    allTime: 'tudo',
  },
};
