export const recurring = {
  title: 'Récurrences',
  add: 'Ajouter une récurrence',
  newTitle: 'Nouvelle récurrence',
  editTitle: 'Modifier la récurrence',
  empty: {
    title: 'Aucune récurrence',
    message:
      'Ajoutez une fois le loyer, le salaire ou un virement d’épargne : il reviendra à la bonne date.',
  },
  gone: 'Cette récurrence n’existe plus.',
  sections: {
    due: 'À confirmer',
    upcoming: 'À venir',
    idle: 'Inactives',
  },
  nameTooLong: '{{max}} caractères au maximum.',
  frequency: 'Fréquence',
  frequencies: {
    weekly: 'Hebdo',
    monthly: 'Mensuelle',
    yearly: 'Annuelle',
  },
  start: 'Date de début',
  end: 'Date de fin (facultative)',
  endsBeforeStart: 'La fin ne peut pas précéder le début.',
  autoPost: 'Créer automatiquement',
  autoPostHints: {
    automatic: 'Opération créée à chaque échéance, sans confirmation.',
    asks: 'À chaque échéance, vous confirmez ou ignorez.',
    acrossCurrencies:
      'Un virement entre devises est toujours à confirmer, car le taux varie.',
  },
  outlook: {
    none: 'Plus aucune échéance avant la fin.',
    next: 'Prochaine échéance : {{date}}.',
    continues:
      'Prochaine échéance : {{date}}. Les opérations déjà créées ne changent pas.',
    posts_one:
      'Enregistrer créera {{count, number}} opération, datée du {{date}}.',
    posts_many:
      'Enregistrer créera {{count, number}} opérations, la première datée du {{date}}.',
    posts_other:
      'Enregistrer créera {{count, number}} opérations, la première datée du {{date}}.',
    asks_one:
      '{{count, number}} opération, datée du {{date}}, sera à confirmer.',
    asks_many:
      '{{count, number}} opérations seront à confirmer, la première datée du {{date}}.',
    asks_other:
      '{{count, number}} opérations seront à confirmer, la première datée du {{date}}.',
    postsFirst_one:
      'Enregistrer créera l’opération du {{date}}. {{count, number}} autre sera à confirmer.',
    postsFirst_many:
      'Enregistrer créera l’opération du {{date}}. {{count, number}} autres seront à confirmer.',
    postsFirst_other:
      'Enregistrer créera l’opération du {{date}}. {{count, number}} autres seront à confirmer.',
  },
  withFee: '+ {{amount}} de frais',
  status: {
    next: 'Prochaine : {{date}}',
    due: 'Échéance : {{date}}',
    dueToday: 'Échéance aujourd’hui',
    more_one: '{{count, number}} autre en attente',
    more_many: '{{count, number}} autres en attente',
    more_other: '{{count, number}} autres en attente',
    automatic: 'Automatique',
    asks: 'Sur confirmation',
    paused: 'Suspendue',
    archived: '{{account}} est archivé',
    ended: 'Terminée',
    unreadable: 'Création impossible : le mois est illisible ({{month}}).',
  },
  notices: {
    paused:
      'Rien n’est créé pendant la suspension. La reprise part d’aujourd’hui.',
    archived:
      'Elle reprendra quand le compte sera désarchivé ou remplacé. Rien n’est créé pour l’intervalle.',
  },
  confirm: 'Confirmer',
  skip: 'Ignorer',
  pause: 'Suspendre',
  resume: 'Reprendre',
  confirmHint:
    'Sera datée du {{date}}. Un montant modifié ne vaut que pour cette date.',
  confirmed: '{{name}} : opération créée ({{date}})',
  skipped: '{{name}} : échéance ignorée ({{date}})',
  saveAndPost_one: 'Enregistrer et créer {{count, number}} opération',
  saveAndPost_many: 'Enregistrer et créer {{count, number}} opérations',
  saveAndPost_other: 'Enregistrer et créer {{count, number}} opérations',
  saved: 'Récurrence enregistrée',
  paused: 'Récurrence suspendue : {{name}}',
  resumed: 'Récurrence reprise : {{name}}',
  deleted: 'Récurrence supprimée : {{name}}. Ses opérations restent.',
  posted_one: '{{count, number}} opération récurrente créée : {{names}}',
  posted_many: '{{count, number}} opérations récurrentes créées : {{names}}',
  posted_other: '{{count, number}} opérations récurrentes créées : {{names}}',
  notPosted: 'Impossible de créer les opérations récurrentes. {{reason}}',
  bills: {
    title: 'Prochaines factures',
    empty: 'Aucune facture à venir.',
    add: 'Ajouter une facture',
    moreDue_one: '{{count, number}} autre à confirmer',
    moreDue_many: '{{count, number}} autres à confirmer',
    moreDue_other: '{{count, number}} autres à confirmer',
  },
};
