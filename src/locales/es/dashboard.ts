export const dashboard = {
  thisMonth: 'Este mes',
  firstAccount: 'Añade tu primera cuenta',
  firstAccountMessage:
    'Empieza con tu cuenta bancaria o el efectivo que llevas.',
  recent: 'Últimos movimientos',
  noEntries: 'No hay movimientos este mes',
  actions: {
    income: 'Añadir ingreso',
    expense: 'Añadir gasto',
    transfer: 'Añadir traspaso',
    budget: 'Abrir presupuestos',
  },
};
