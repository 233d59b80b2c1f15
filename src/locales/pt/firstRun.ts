export const firstRun = {
  welcome:
    'Suas finanças, só neste aparelho. Sem cadastro, sem nuvem, sem anúncios.',
  currencyTitle: 'Qual é a sua moeda principal?',
  currencyMessage:
    'Ela é usada nos totais e orçamentos. Cada conta pode ter a sua, e você pode mudar depois.',
};
