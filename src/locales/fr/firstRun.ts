export const firstRun = {
  welcome:
    'Votre argent, sur cet appareil et nulle part ailleurs. Sans inscription, sans cloud, sans pub.',
  currencyTitle: 'Dans quelle devise comptez-vous ?',
  currencyMessage:
    'Elle sert aux totaux et aux budgets. Chaque compte peut avoir la sienne, et vous pourrez la changer.',
};
