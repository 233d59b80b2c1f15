export const entry = {
  newTitle: {
    expense: 'Nouvelle dépense',
    income: 'Nouveau revenu',
    transfer: 'Nouveau virement',
  },
  editTitle: {
    expense: 'Modifier la dépense',
    income: 'Modifier le revenu',
    transfer: 'Modifier le virement',
  },
  saved: {
    expense: 'Dépense enregistrée',
    income: 'Revenu enregistré',
    transfer: 'Virement enregistré',
  },
  missing: {
    screen: 'Opération',
    title: 'Cette opération n’existe plus',
    message:
      'Elle a peut-être été supprimée, ou remplacée lors d’une restauration.',
  },
  type: 'Type',
  optional: 'Facultatif',
  noteTooLong: '{{max}} caractères au maximum.',
  checkFields: 'Vérifiez les champs signalés.',
  chooseCategory: 'Choisissez une catégorie.',
  chooseAccount: 'Choisissez un compte.',
  noAccount: 'Choisir un compte',
  needsAccount:
    'Chaque opération est liée à un compte. Ajoutez-en un pour commencer.',
  needsTwoAccounts:
    'Un virement déplace de l’argent entre vos comptes. Il en faut au moins deux.',
  addAccount: 'Ajouter un compte',
  duplicate: 'Dupliquer',
  postedBy:
    'Créée par « {{name}} ». Une modification ici ne vaut que pour cette date.',
  openRule: 'Modifier la récurrence',
  from: 'De',
  to: 'Vers',
  swap: 'Inverser les comptes',
  nowAndAfter: 'actuellement {{now}}, ensuite {{after}}',
  sent: 'Montant envoyé',
  received: 'Montant reçu',
  overdraws: '{{name}} passera sous zéro. Vous pouvez quand même enregistrer.',
  payOff: 'Rembourser {{amount}}',
  moveAll: 'Tout : {{amount}}',
  repeat: 'Répéter',
  rate: {
    suggested:
      'Selon votre taux enregistré. Saisissez le montant réellement reçu.',
    asBefore: 'Au même taux qu’avant. Saisissez le montant réellement reçu.',
    useStored: 'Utiliser le taux enregistré',
    far: 'C’est loin de votre taux enregistré, {{rate}}. Vérifiez la virgule des deux montants.',
    keep: 'Garder ce taux',
    keepFirst: 'Il servira à convertir vos totaux.',
    keepReplaces: 'Remplace {{rate}} dans vos totaux.',
  },
  fee: {
    add: 'Ajouter des frais',
    remove: 'Retirer les frais',
    label: 'Frais',
    hint: 'Une dépense, en plus du montant envoyé.',
    category: 'Catégorie des frais',
  },
};
