const FRAME_ID = 'printed-document';

/** Opens the browser's print dialog, which can save a PDF, on this HTML and not on the app. */
export function sharePdf(html: string, fileName: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, title: fileName, srcdoc: html });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
