export const recurring = {
  title: 'Recorrências',
  add: 'Adicionar recorrência',
  newTitle: 'Nova recorrência',
  editTitle: 'Editar recorrência',
  empty: {
    title: 'Nada se repete ainda',
    message:
      'Adicione uma vez o aluguel, o salário ou a transferência para a poupança, e eles aparecem na data certa.',
  },
  gone: 'Esta recorrência não existe mais.',
  sections: {
    due: 'Pendentes',
    upcoming: 'Próximas',
    idle: 'Inativas',
  },
  nameTooLong: 'Use no máximo {{max}} caracteres.',
  frequency: 'Frequência',
  frequencies: {
    weekly: 'Semanal',
    monthly: 'Mensal',
    yearly: 'Anual',
  },
  start: 'Data inicial',
  end: 'Data final (opcional)',
  endsBeforeStart: 'O fim não pode ser antes do início.',
  autoPost: 'Lançar automaticamente',
  autoPostHints: {
    automatic: 'Lançada em cada data, sem perguntar.',
    asks: 'Aparece como pendente para você confirmar ou pular.',
    acrossCurrencies:
      'Transferências entre moedas sempre pedem confirmação, pois a cotação muda.',
  },
  outlook: {
    none: 'Não restam datas antes do fim.',
    next: 'Próximo vencimento em {{date}}.',
    continues: 'Próximo vencimento em {{date}}. O que já foi lançado não muda.',
    posts_one:
      'Salvar criará {{count, number}} lançamento, com data de {{date}}.',
    posts_many:
      'Salvar criará {{count, number}} de lançamentos, o primeiro com data de {{date}}.',
    posts_other:
      'Salvar criará {{count, number}} lançamentos, o primeiro com data de {{date}}.',
    asks_one:
      '{{count, number}} lançamento, com data de {{date}}, aguardará sua confirmação.',
    asks_many:
      '{{count, number}} de lançamentos aguardarão sua confirmação, o primeiro com data de {{date}}.',
    asks_other:
      '{{count, number}} lançamentos aguardarão sua confirmação, o primeiro com data de {{date}}.',
    postsFirst_one:
      'Salvar criará o lançamento de {{date}}. Mais {{count, number}} aguardará sua confirmação.',
    postsFirst_many:
      'Salvar criará o lançamento de {{date}}. Mais {{count, number}} aguardarão sua confirmação.',
    postsFirst_other:
      'Salvar criará o lançamento de {{date}}. Mais {{count, number}} aguardarão sua confirmação.',
  },
  withFee: '+ {{amount}} de tarifa',
  status: {
    next: 'Próxima: {{date}}',
    due: 'Vencimento: {{date}}',
    dueToday: 'Vence hoje',
    more_one: 'Mais {{count, number}} pendente',
    more_many: 'Mais {{count, number}} pendentes',
    more_other: 'Mais {{count, number}} pendentes',
    automatic: 'Automática',
    asks: 'Pergunta antes',
    paused: 'Pausada',
    archived: 'A conta {{account}} está arquivada',
    ended: 'Encerrada',
    unreadable: 'Não é possível ler {{month}}, então não dá para lançar.',
  },
  notices: {
    paused:
      'Nada é lançado durante a pausa. Ao retomar, vale a partir de hoje.',
    archived:
      'Ela continua quando a conta for desarquivada ou você escolher outra. Nada é lançado referente a esse intervalo.',
  },
  confirm: 'Confirmar',
  skip: 'Pular',
  pause: 'Pausar',
  resume: 'Retomar',
  confirmHint:
    'Será lançado em {{date}}. Um valor alterado vale só para esta data.',
  confirmed: 'Lançado: {{name}}, {{date}}',
  skipped: 'Pulado: {{name}}, {{date}}',
  saveAndPost_one: 'Salvar e criar {{count, number}} lançamento',
  saveAndPost_many: 'Salvar e criar {{count, number}} de lançamentos',
  saveAndPost_other: 'Salvar e criar {{count, number}} lançamentos',
  saved: 'Recorrência salva',
  paused: 'Recorrência pausada: {{name}}',
  resumed: 'Recorrência retomada: {{name}}',
  deleted: 'Recorrência excluída: {{name}}. Os lançamentos ficam.',
  posted_one: '{{count, number}} lançamento recorrente criado: {{names}}',
  posted_many:
    '{{count, number}} de lançamentos recorrentes criados: {{names}}',
  posted_other: '{{count, number}} lançamentos recorrentes criados: {{names}}',
  notPosted: 'Não foi possível lançar as recorrências. {{reason}}',
  bills: {
    title: 'Contas a pagar',
    empty: 'Nenhuma conta a vencer.',
    add: 'Adicionar conta a pagar',
    moreDue_one: 'Mais {{count, number}} pendente',
    moreDue_many: 'Mais {{count, number}} pendentes',
    moreDue_other: 'Mais {{count, number}} pendentes',
  },
};
