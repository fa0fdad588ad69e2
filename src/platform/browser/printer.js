let previousFrame = null;

function loadFrame(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
  // Firefox and Safari print a frame with "display: none" as an empty page.
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, border: 0 });
  return new Promise((resolve) => {
    frame.addEventListener('load', () => resolve(frame), { once: true });
    document.body.append(frame);
  });
}

export const printer = {
  /** Prints from a frame, because expo-print would print the app's own page. */
  async printHtml(html) {
    // Mobile browsers fire "afterprint" before they read the frame, so it stays until the next job.
    previousFrame?.remove();
    previousFrame = await loadFrame(html);
    previousFrame.contentWindow.print();
  },
};
