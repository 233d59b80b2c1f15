export const restore = {
  title: 'Restaurar',
  subtitle: 'Substitua seus dados por um backup. Você vê o conteúdo antes.',
  chooseFile: 'Escolher arquivo de backup',
  fromBackup: 'Restaurar um backup',
  passphrase: 'Senha',
  done: 'Seus dados foram restaurados.',
  refused: 'Não foi possível restaurar',
  untouched: 'Nada foi alterado.',
  unreadableFile:
    'Não foi possível abrir o arquivo. Salve-o neste aparelho e escolha-o de novo.',
  writeFailed:
    'Não foi possível restaurar. O aparelho pode estar sem espaço. Nada foi alterado.',
  tasks: {
    checking: 'Verificando o backup…',
    unlocking: 'Descriptografando o backup…',
    restoring: 'Restaurando…',
  },
  unlock: {
    title: 'Este backup é criptografado',
    hint: 'A que você escolheu ao criá-lo.',
    open: 'Abrir backup',
  },
  preview: {
    file: {
      title: 'Restaurar este backup?',
      made: 'Backup de {{moment}}',
    },
    safetyCopy: {
      title: 'Desfazer a última restauração?',
      made: 'Seus dados como estavam em {{moment}}',
    },
    contents: 'Conteúdo',
    now: 'Agora',
    after: 'Backup',
    replaces:
      'Isso substitui todos os seus dados e ajustes. Uma cópia é guardada para você poder desfazer. Seu PIN não muda.',
    missingMonths:
      'Este backup não tem os lançamentos de {{months}}, que não puderam ser lidos quando ele foi criado.',
    missingPhotos_one:
      'Falta a foto de {{count, number}} comprovante. O lançamento é restaurado sem ela.',
    missingPhotos_many:
      'Faltam as fotos de {{count, number}} de comprovantes. Os lançamentos são restaurados sem elas.',
    missingPhotos_other:
      'Faltam as fotos de {{count, number}} comprovantes. Os lançamentos são restaurados sem elas.',
    restore: 'Restaurar',
    replace: 'Substituir meus dados',
  },
  counts: {
    accounts: 'Contas',
    transactions: 'Transações',
    transfers: 'Transferências',
    categories: 'Categorias',
    budgets: 'Orçamentos',
    recurringRules: 'Recorrências',
    exchangeRates: 'Cotações',
    photos: 'Fotos de comprovantes',
  },
  undo: {
    button: 'Desfazer última restauração',
    unreadable: 'Não foi possível ler a cópia guardada.',
  },
  fileProblems: {
    empty: 'Este arquivo está vazio.',
    csv: 'Parece um arquivo CSV, que só contém lançamentos. Escolha um backup JSON.',
    cutOff:
      'Este arquivo está incompleto. Copie ou baixe de novo, ou escolha outro backup.',
    brokenJson:
      'Este arquivo está danificado: não é um JSON válido. Escolha outro backup.',
    notABackup:
      'Este não é um backup do Budget Planner. Escolha um arquivo JSON criado por este app.',
    newerVersion:
      'Este backup é de uma versão mais nova do app (schemaVersion). Atualize o app primeiro.',
    tooLarge:
      'Este arquivo é grande demais. Um backup tem no máximo {{megabytes}} MB.',
    notText:
      'Este arquivo não é texto UTF-8: é de outro tipo ou está danificado. Se você editou o backup, salve-o como UTF-8.',
    wrongPassphrase:
      'Senha incorreta. Confira maiúsculas e espaços e tente de novo.',
    damagedEncryption:
      'Este backup criptografado está danificado. Escolha outro.',
    unknownEncryption:
      'Os parâmetros de criptografia deste backup estão danificados ou exigem uma versão mais nova do app.',
    tooManyEntries:
      'Este backup excede os {{entries, number}} lançamentos que o app comporta.',
    sumsTooLarge:
      'Os valores deste backup são altos demais para uma soma exata.',
  },
  place: {
    record: '{{numbered}}, “{{label}}”',
    field: '{{word}} ({{key}})',
  },
  records: {
    accounts: 'Conta {{position, number}}',
    categories: 'Categoria {{position, number}}',
    transactions: 'Transação {{position, number}}',
    transfers: 'Transferência {{position, number}}',
    budgets: 'Orçamento {{position, number}}',
    recurringRules: 'Recorrência {{position, number}}',
    exchangeRates: 'Cotação {{position, number}}',
  },
  fields: {
    id: 'ID',
    name: 'Nome',
    type: 'Tipo',
    currency: 'Moeda',
    amount: 'Valor',
    received: 'Valor recebido',
    account: 'Conta',
    destination: 'Conta de destino',
    category: 'Categoria',
    date: 'Data',
    month: 'Mês',
    note: 'Nota',
    transfer: 'Transferência',
    rate: 'Cotação',
    version: 'Versão do formato',
    list: 'Lista',
    setting: 'Ajuste',
    other: 'Campo',
  },
  fieldProblems: {
    required: 'ausente ou do tipo errado.',
    tooLong: 'texto longo demais.',
    notWhole:
      'deve ser um número inteiro na menor unidade da moeda, como 4550 para 45,50.',
    notPositive: 'deve ser maior que zero.',
    negative: 'não pode ser menor que zero.',
    tooLarge: 'grande demais.',
    badDate: 'não é uma data real entre 1900 e 2199 no formato ISO 8601.',
    unknownCurrency: 'não é um código de moeda conhecido.',
    badRate: 'deve ser um número maior que zero, como 1.0875.',
    invalid: 'valor ausente ou inválido.',
    missingReference: 'refere-se a um registro que não está no arquivo.',
    wrongKind: 'do tipo errado: receitas e despesas têm categorias próprias.',
    sameAccount: 'igual à conta de origem.',
    unequalAmounts:
      'deve ser igual ao valor enviado, pois as contas têm a mesma moeda.',
    feeMismatch:
      'a tarifa deve ser uma despesa na data e na conta de origem da transferência.',
    repeated: 'repete outro registro do arquivo.',
    endsBeforeStart: 'o fim é anterior ao início.',
    sameCurrency: 'igual à moeda base.',
  },
  backup: {
    last: 'Último backup',
    never: 'Nenhum ainda',
    withPhotos: 'Incluir fotos de comprovantes',
    photos_one: '{{count, number}} foto',
    photos_many: '{{count, number}} de fotos',
    photos_other: '{{count, number}} fotos',
    encrypt: 'Proteger com senha',
    repeat: 'Repita a senha',
    tooShort:
      'Use pelo menos {{length}} caracteres. O ideal são várias palavras.',
    differs: 'As senhas não coincidem.',
    readable:
      'Sem senha, qualquer pessoa com o arquivo pode lê-lo. Seu PIN nunca é incluído.',
    noRecovery:
      'Guarde bem a senha. Sem ela, ninguém abre este backup, nem você.',
    missingMonths:
      'O backup não terá os lançamentos de {{months}}, que não podem ser lidos. Guarde os backups anteriores.',
    tooLarge:
      'Este backup passaria dos {{megabytes}} MB que podem ser restaurados. Sem senha, ele fica um quarto menor; um CSV não tem limite.',
    photosTooLarge: {
      title: 'As fotos não cabem',
      message:
        'Com elas, o backup passaria dos {{megabytes}} MB que podem ser restaurados. Elas ficam neste aparelho.',
      confirm: 'Fazer backup sem fotos',
    },
    lostPhotos_one: '{{count, number}} foto não pode ser lida',
    lostPhotos_many: '{{count, number}} de fotos não podem ser lidas',
    lostPhotos_other: '{{count, number}} fotos não podem ser lidas',
    restIsWhole: 'O backup contém todo o resto.',
  },
  reminder: {
    title: 'Hora de fazer backup',
    message: 'Há lançamentos com mais de {{days}} dias sem backup.',
  },
  damaged: {
    unreadable: {
      title: 'Não foi possível abrir seus dados',
      message:
        'Nada foi excluído. Tente de novo ou reinicie o aparelho. Se não resolver, restaure um backup.',
    },
    newer: {
      title: 'Seus dados exigem um app mais novo',
      message:
        'Eles foram salvos por uma versão posterior e estão intactos. Atualize o app para abri-los.',
    },
    stillFails: 'Ainda não é possível abrir.',
    keeps:
      'Os arquivos que não abriram são guardados à parte. Seu PIN não muda.',
    writeFailed:
      'Não foi possível restaurar. O aparelho pode estar sem espaço.',
  },
  reset: {
    button: 'Redefinir o app',
    title: 'Apagar tudo?',
    message:
      'Todas as contas, lançamentos, fotos, ajustes e seu PIN serão apagados deste aparelho para sempre. Backups salvos em outro lugar permanecem.',
    typeWord: 'Digite {{word}} para confirmar',
    confirm: 'Apagar tudo',
    failed: 'Não foi possível apagar tudo. Tente de novo.',
  },
};
