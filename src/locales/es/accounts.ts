export const accounts = {
  title: 'Cuentas',
  add: 'Añadir cuenta',
  assets: 'Activos',
  debts: 'Deudas',
  empty: {
    title: 'Añade tu primera cuenta',
    message:
      'Efectivo, banco, tarjeta o préstamo: cada movimiento pertenece a una cuenta.',
  },
  gone: { title: 'Esta cuenta ya no existe', action: 'Ver cuentas' },
  balance: 'Saldo',
  balanceAfter: 'saldo {{amount}}',
  pay: 'Pagar',
  repaid: 'Pagado: {{repaid}} de {{total}}',
  addEntry: 'Añadir',
  export: 'Exportar',
  more: 'Más',
  noEntries: {
    title: 'Aún no hay movimientos',
    message: 'Cada movimiento aparece aquí con el saldo resultante.',
  },
  archiveHint:
    'Conserva su historial y sigue contando en tu patrimonio. Sus recurrentes se pausan.',
  unarchiveHint: 'Vuelve a admitir movimientos.',
  archivedNotice: 'Esta cuenta está archivada y no admite nuevos movimientos.',
  deleteHint: 'Nada usa esta cuenta.',
  deleteBlocked: 'No se puede eliminar esta cuenta',
  deleteReason: 'Tiene movimientos o recurrentes. Al archivarla se conservan.',
  wasArchived: 'Cuenta archivada',
  wasUnarchived: 'Cuenta desarchivada',
  wasDeleted: 'Cuenta eliminada',
};
