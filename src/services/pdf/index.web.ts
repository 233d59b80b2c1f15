import type { StagePdf } from './types';

const FRAME_ID = 'print-frame';

function loadFrame(html: string): Promise<HTMLIFrameElement> {
  const frame = document.createElement('iframe');
  frame.id = FRAME_ID;
  frame.tabIndex = -1;
  frame.ariaHidden = 'true';
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  document.getElementById(FRAME_ID)?.remove();
  return new Promise(resolve => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

/** A browser makes a PDF through its print dialog. */
export const stagePdf: StagePdf = async ({ name, html }) => {
  const frame = await loadFrame(html);
  return async () => {
    // The dialog suggests the title of the page around the frame as the file's name.
    const { title } = document;
    document.title = name.replace(/\.pdf$/, '');
    frame.contentWindow?.print();
    document.title = title;
    return 'handedOver';
  };
};
