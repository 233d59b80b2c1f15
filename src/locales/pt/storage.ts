export const storage = {
  saveFailed:
    'Não foi possível salvar. O aparelho pode estar sem espaço. Nada foi alterado.',
  fellBack:
    'A última gravação não pôde ser lida, então a anterior foi aberta. Confira sua última alteração.',
  unreadableMonths:
    'Os lançamentos de {{months}} não podem ser lidos. O arquivo foi mantido e eles ainda contam nos saldos, mas faltam nos totais e nas exportações. Restaure um backup para recuperá-los.',
  lacksMonths: 'sem {{months}}',
  otherTab: {
    title: 'Aberto em outra aba',
    message: 'Feche a outra aba para abrir seus dados aqui.',
  },
  problems: {
    required: 'Preencha este campo.',
    tooLong: 'Este texto é longo demais.',
    notWhole: 'O valor deve ser um número inteiro na menor unidade da moeda.',
    notPositive: 'O valor deve ser maior que zero.',
    negative: 'O valor não pode ser negativo.',
    tooLarge: 'O valor é alto demais.',
    badDate: 'Esta não é uma data válida entre 1900 e 2199.',
    unknownCurrency: 'Moeda desconhecida.',
    badRate: 'A cotação deve ser um número maior que zero.',
    invalid: 'Este valor não é válido.',
    missingReference:
      'Refere-se a uma conta, categoria ou transferência que não existe.',
    wrongKind:
      'A categoria é do tipo errado: receitas e despesas têm categorias próprias.',
    sameAccount: 'Escolha duas contas diferentes.',
    unequalAmounts:
      'Na mesma moeda, os valores enviado e recebido devem ser iguais.',
    feeMismatch:
      'A tarifa deve ser uma despesa na data e na conta de origem da transferência.',
    repeated: 'Isso já existe.',
    endsBeforeStart: 'O fim não pode ser antes do início.',
    sameCurrency: 'Escolha duas moedas diferentes.',
    tooManyEntries: 'O app comporta no máximo 300.000 lançamentos.',
    sumsTooLarge: 'Os valores são altos demais para uma soma exata.',
    accountInUse:
      'Esta conta tem lançamentos ou recorrências. Você pode arquivá-la.',
    currencyFixed: 'A moeda não pode mudar depois que a conta está em uso.',
    categoryInUse: 'Esta categoria está em uso. Você pode arquivá-la.',
    monthUnreadable:
      'Os lançamentos desse mês não podem ser lidos, então ele não pode ser alterado. Escolha outra data ou restaure um backup.',
  },
};
