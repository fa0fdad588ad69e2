export const printer = {
  /** Prints from a hidden frame, because expo-print would print the app's own page. */
  printHtml(html) {
    return new Promise((resolve) => {
      const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
      frame.addEventListener('load', () => {
        frame.contentWindow.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow.print();
        resolve();
      });
      document.body.append(frame);
    });
  },
};
