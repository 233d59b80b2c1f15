export const accounts = {
  title: 'Comptes',
  add: 'Ajouter un compte',
  assets: 'Avoirs',
  debts: 'Dettes',
  empty: {
    title: 'Ajoutez votre premier compte',
    message:
      'Espèces, banque, carte ou prêt : chaque opération est liée à un compte.',
  },
  gone: {
    title: 'Ce compte n’existe plus',
    action: 'Voir les comptes',
  },
  balance: 'Solde',
  balanceAfter: 'solde {{amount}}',
  pay: 'Payer',
  repaid: 'Remboursé : {{repaid}} sur {{total}}',
  addEntry: 'Ajouter',
  export: 'Exporter',
  more: 'Plus',
  noEntries: {
    title: 'Aucune opération',
    message: 'Chaque opération s’affiche ici avec le nouveau solde.',
  },
  archiveHint:
    'Garde son historique et compte toujours dans votre patrimoine net. Ses récurrences sont suspendues.',
  unarchiveHint: 'Le propose à nouveau pour vos opérations.',
  archivedNotice: 'Ce compte est archivé et n’accepte plus d’opérations.',
  deleteHint: 'Rien n’est lié à ce compte.',
  deleteBlocked: 'Impossible de supprimer ce compte',
  deleteReason:
    'Des opérations ou des récurrences y sont liées. L’archivage les conserve.',
  wasArchived: 'Compte archivé',
  wasUnarchived: 'Compte désarchivé',
  wasDeleted: 'Compte supprimé',
};
