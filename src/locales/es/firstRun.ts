export const firstRun = {
  welcome:
    'Tu dinero, solo en este dispositivo. Sin registro, sin nube, sin anuncios.',
  currencyTitle: '¿Cuál es tu moneda principal?',
  currencyMessage:
    'Se usa en totales y presupuestos. Cada cuenta puede tener la suya, y puedes cambiarla después.',
};
