export const receipts = {
  title: 'Reçu',
  scan: 'Scanner un reçu',
  scanAgain: 'Scanner à nouveau',
  frame: 'Cadrez le reçu en entier.',
  shutter: 'Prendre la photo',
  reading: 'Lecture du reçu…',
  filled: 'Rempli d’après le reçu : {{found}}. Vérifiez avant d’enregistrer.',
  dateOnly: 'Seule la date a été trouvée : {{found}}. Saisissez le montant.',
  offered: 'Le reçu indique {{found}}.',
  use: 'Utiliser',
  unreadable: 'Reçu illisible, saisissez-le à la main',
  denied:
    'L’appareil photo n’est pas autorisé. Autorisez-le dans les réglages système, ou faites la saisie à la main.',
  openSettings: 'Ouvrir les réglages',
  failed:
    'Pas de photo : l’appareil photo est indisponible ou le fichier n’est pas une image. Réessayez, ou faites la saisie à la main.',
  photo: 'Photo du reçu',
  view: 'Touchez pour voir',
  remove: 'Retirer la photo',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  gone: 'La photo est absente de cet appareil.',
  notOnTransfers:
    'Un virement n’a pas de reçu : la photo ne sera pas conservée.',
};
