export const transactions = {
  search: 'Buscar en las notas',
  export: 'Exportar este periodo con estos filtros',
  thisMonth: 'Este mes',
  clearFilters: 'Quitar filtros',
  noAccounts: {
    title: 'Aún no hay movimientos',
    message:
      'Cada movimiento pertenece a una cuenta, así que empieza por crear una.',
    action: 'Ir a cuentas',
  },
  noEntries: {
    title: 'Aún no hay movimientos',
    message: 'Tus gastos, ingresos y traspasos aparecerán aquí por día.',
    action: 'Añadir un movimiento',
  },
  notInPeriod: {
    title: 'Nada en este periodo',
    message: 'Hay movimientos que coinciden en otras fechas.',
    action: 'Ver todas las fechas',
  },
  noMatches: {
    title: 'Sin resultados',
    message:
      'No hay coincidencias en ningún mes. Prueba con otra palabra o menos filtros.',
    action: 'Quitar búsqueda y filtros',
  },
};
