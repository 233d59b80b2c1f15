export const exporting = {
  title: 'Export et sauvegarde',
  format: 'Format',
  formats: {
    csv: {
      name: 'CSV',
      purpose: 'Une ligne par opération, pour un tableur.',
    },
    pdf: {
      name: 'PDF',
      purpose:
        'Un rapport à imprimer ou à transmettre. Choisissez un seul compte pour un relevé.',
    },
    json: {
      name: 'Sauvegarde',
      purpose:
        'Toutes vos données dans un fichier JSON que l’appli peut restaurer.',
    },
  },
  dialects: {
    label: 'Séparateur',
    comma: 'Virgule',
    commaExample: 'Pour les tableurs qui écrivent 1234.50',
    semicolon: 'Point-virgule',
    semicolonExample: 'Pour les tableurs qui écrivent 1234,50',
  },
  openingRows: 'Soldes initiaux',
  openingRowsHint: 'Ajoute le solde de chaque compte en début de période.',
  noBalances:
    'Indisponible avec une recherche ou un filtre de catégorie ou de type.',
  withEntries: 'Lister les opérations',
  withEntriesHint: 'Sans elles, le PDF est un bref résumé.',
  tooMany:
    'Un PDF liste au plus {{limit, number}} opérations. Utilisez le CSV pour tout avoir, ou réduisez la période.',
  search: 'Recherche : {{text}}',
  nothing: 'Rien à exporter',
  nothingHint: 'Aucune opération ne correspond : pas de fichier à créer.',
  tryOther: 'Essayez une autre période ou moins de filtres.',
  lacksMonths:
    'Des opérations sont illisibles ({{months}}) et manqueront dans le fichier.',
  save: 'Enregistrer sur l’appareil',
  share: 'Partager',
  working: 'Préparation du fichier',
  saved: 'Fichier enregistré',
  failed:
    'Impossible d’écrire le fichier. L’appareil manque peut-être d’espace. Vos données sont intactes.',
  pdfFailed:
    'Impossible de créer le PDF. L’appareil manque peut-être d’espace. Essayez aussi une période plus courte.',
  fileNames: {
    csv: 'operations',
    report: 'rapport',
    statement: 'releve',
    allTime: 'tout',
  },
};
