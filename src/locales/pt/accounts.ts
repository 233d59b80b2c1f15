export const accounts = {
  title: 'Contas',
  add: 'Adicionar conta',
  assets: 'Ativos',
  debts: 'Dívidas',
  empty: {
    title: 'Adicione sua primeira conta',
    message:
      'Dinheiro, conta bancária, cartão ou empréstimo: todo lançamento pertence a uma conta.',
  },
  gone: {
    title: 'Esta conta não existe mais',
    action: 'Ver contas',
  },
  balance: 'Saldo',
  balanceAfter: 'saldo {{amount}}',
  pay: 'Pagar',
  repaid: '{{repaid}} de {{total}} pagos',
  addEntry: 'Lançar',
  export: 'Exportar',
  more: 'Mais',
  noEntries: {
    title: 'Nenhum lançamento ainda',
    message: 'Cada lançamento aparece aqui com o saldo resultante.',
  },
  archiveHint:
    'Mantém o histórico e continua no seu patrimônio líquido. As recorrências são pausadas.',
  unarchiveHint: 'Volta a aceitar novos lançamentos.',
  archivedNotice: 'Esta conta está arquivada e não aceita novos lançamentos.',
  deleteHint: 'Nada está vinculado a esta conta.',
  deleteBlocked: 'Esta conta não pode ser excluída',
  deleteReason:
    'Há lançamentos ou recorrências vinculados a ela. Arquivar os mantém.',
  wasArchived: 'Conta arquivada',
  wasUnarchived: 'Conta desarquivada',
  wasDeleted: 'Conta excluída',
};
