export const storage = {
  saveFailed:
    'Enregistrement impossible. L’appareil manque peut-être d’espace. Rien n’a été modifié.',
  fellBack:
    'Le dernier enregistrement étant illisible, le précédent a été ouvert. Vérifiez votre dernière modification.',
  unreadableMonths:
    'Des opérations sont illisibles ({{months}}). Leur fichier est conservé et vos soldes les incluent, mais pas les totaux ni les exports. Restaurez une sauvegarde pour les récupérer.',
  lacksMonths: 'hors {{months}}',
  otherTab: {
    title: 'Ouvert dans un autre onglet',
    message: 'Fermez l’autre onglet pour ouvrir vos données ici.',
  },
  problems: {
    required: 'Remplissez ce champ.',
    tooLong: 'Ce texte est trop long.',
    notWhole:
      'Le montant doit être un nombre entier dans la plus petite unité de la devise.',
    notPositive: 'Le montant doit être supérieur à zéro.',
    negative: 'Le montant ne peut pas être négatif.',
    tooLarge: 'Le montant est trop élevé.',
    badDate: 'Ce n’est pas une date valide entre 1900 et 2199.',
    unknownCurrency: 'Cette devise est inconnue.',
    badRate: 'Le taux doit être un nombre supérieur à zéro.',
    invalid: 'Cette valeur n’est pas valide.',
    missingReference:
      'Le compte, la catégorie ou le virement lié n’existe pas.',
    wrongKind:
      'Type de catégorie incorrect : revenus et dépenses ont chacun les leurs.',
    sameAccount: 'Choisissez deux comptes différents.',
    unequalAmounts:
      'Dans une même devise, les montants envoyé et reçu doivent être égaux.',
    feeMismatch:
      'Les frais doivent être une dépense à la date et sur le compte émetteur du virement.',
    repeated: 'Cet élément existe déjà.',
    endsBeforeStart: 'La fin ne peut pas précéder le début.',
    sameCurrency: 'Choisissez deux devises différentes.',
    tooManyEntries: 'L’appli contient au plus 300 000 opérations.',
    sumsTooLarge: 'Les montants sont trop élevés pour un total exact.',
    accountInUse:
      'Ce compte a des opérations ou des récurrences. Archivez-le plutôt.',
    currencyFixed: 'La devise d’un compte utilisé ne peut plus changer.',
    categoryInUse: 'Cette catégorie est utilisée. Archivez-la plutôt.',
    monthUnreadable:
      'Les opérations de ce mois sont illisibles : il ne peut pas être modifié. Choisissez une autre date ou restaurez une sauvegarde.',
  },
};
