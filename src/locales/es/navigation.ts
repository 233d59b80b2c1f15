export const navigation = {
  Dashboard: 'Inicio',
  Transactions: 'Movimientos',
  Reports: 'Informes',
  Settings: 'Ajustes',
  add: 'Añadir movimiento',
};
