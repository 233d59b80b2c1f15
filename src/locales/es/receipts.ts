export const receipts = {
  title: 'Recibo',
  scan: 'Escanear recibo',
  scanAgain: 'Escanear de nuevo',
  frame: 'Encuadra el recibo completo.',
  shutter: 'Tomar foto',
  reading: 'Leyendo el recibo…',
  filled: 'Tomado del recibo: {{found}}. Revísalo antes de guardar.',
  dateOnly: 'Solo se encontró la fecha: {{found}}. Escribe el importe.',
  offered: 'El recibo indica {{found}}.',
  use: 'Usar',
  unreadable: 'No se pudo leer el recibo; escribe los datos',
  denied:
    'No hay permiso para la cámara. Actívalo en los ajustes del sistema o escribe los datos.',
  openSettings: 'Abrir ajustes',
  failed:
    'No se pudo obtener la foto: la cámara no está disponible o el archivo no es una imagen. Reinténtalo o escribe los datos.',
  photo: 'Foto del recibo',
  view: 'Toca para ver',
  remove: 'Quitar foto',
  zoomIn: 'Acercar',
  zoomOut: 'Alejar',
  gone: 'La foto no está en este dispositivo.',
  notOnTransfers:
    'Los traspasos no llevan recibo, así que la foto no se guardará.',
};
