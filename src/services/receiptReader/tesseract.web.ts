import englishUrl from '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz?url';
import japaneseUrl from '@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz?url';
import Tesseract from 'tesseract.js';
import coreUrl from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerUrl from 'tesseract.js/dist/worker.min.js?url';
import type { TextBox } from '../../formats/receipt/types';
import { expectsJapanese } from './script';

function startWorker(locale: string): Promise<Tesseract.Worker> {
  const [language, modelUrl] = expectsJapanese(locale)
    ? ['jpn', japaneseUrl]
    : ['eng', englishUrl];
  return new Promise((resolve, reject) => {
    Tesseract.createWorker(language, Tesseract.OEM.LSTM_ONLY, {
      // Any of these three paths, if left out, would point at a CDN.
      workerPath: workerUrl,
      corePath: coreUrl,
      // The library appends a file name. After "#" that is ignored, so the bundler's name stands.
      langPath: `${modelUrl}#`,
      workerBlobURL: false,
      cacheMethod: 'none',
      // createWorker never settles when the model fails to load; only this hears of it.
      errorHandler: reject,
    }).then(resolve, reject);
  });
}

function toBox({ text, bbox }: Tesseract.Line): TextBox {
  const { x0, y0, x1, y1 } = bbox;
  return { text: text.trim(), x: x0, y: y0, width: x1 - x0, height: y1 - y0 };
}

export async function readWithTesseract(
  jpegBase64: string,
  locale: string,
): Promise<TextBox[]> {
  const worker = await startWorker(locale);
  try {
    const { data } = await worker.recognize(
      `data:image/jpeg;base64,${jpegBase64}`,
      { rotateAuto: true },
      { blocks: true },
    );
    return (data.blocks ?? [])
      .flatMap(block => block.paragraphs)
      .flatMap(paragraph => paragraph.lines)
      .map(toBox);
  } finally {
    await worker.terminate();
  }
}
