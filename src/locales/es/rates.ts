export const rates = {
  title: 'Tipos de cambio',
  rate: 'Tipo de cambio',
  add: 'Añadir tipo de cambio',
  updated: 'Actualizado: {{day}}',
  empty: 'Aún no hay tipos de cambio',
  emptyMessage: 'Necesitarás uno cuando tengas una cuenta en otra moneda.',
  explanation:
    'Todos los periodos, incluso los pasados, se valoran con estos tipos de cambio. Modificarlos nunca altera movimientos ni saldos.',
  from: 'De',
  to: 'A',
  oneUnit: '1 {{currency}} equivale a',
  swap: 'Invertir',
  chooseCurrency: 'Elige una moneda.',
  deleted: 'Tipo de cambio eliminado',
};
