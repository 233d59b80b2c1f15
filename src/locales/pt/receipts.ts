export const receipts = {
  title: 'Comprovante',
  scan: 'Ler comprovante',
  scanAgain: 'Ler de novo',
  frame: 'Enquadre o comprovante inteiro.',
  shutter: 'Tirar foto',
  reading: 'Lendo o comprovante…',
  filled: 'Preenchido pelo comprovante: {{found}}. Confira antes de salvar.',
  dateOnly: 'Só a data foi encontrada: {{found}}. Digite o valor.',
  offered: 'O comprovante indica {{found}}.',
  use: 'Usar',
  unreadable: 'Não foi possível ler o comprovante, digite os dados',
  denied:
    'Sem acesso à câmera. Permita nos ajustes do sistema ou digite os dados.',
  openSettings: 'Abrir ajustes',
  failed:
    'Não foi possível obter a foto: a câmera está indisponível ou o arquivo não é uma imagem. Tente de novo ou digite os dados.',
  photo: 'Foto do comprovante',
  view: 'Toque para ver',
  remove: 'Remover foto',
  zoomIn: 'Ampliar',
  zoomOut: 'Reduzir',
  gone: 'A foto não está neste aparelho.',
  notOnTransfers:
    'Transferências não guardam comprovante, então a foto não será mantida.',
};
