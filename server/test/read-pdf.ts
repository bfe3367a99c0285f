import { PDFiumLibrary } from '@hyzyla/pdfium';

/** A PDF's pages as a viewer finds them: `text`, `lines`, `size` in points, and `colourAt` shares of the width and height. */
export async function readPdf(bytes) {
  const document = await (await PDFiumLibrary.init()).loadDocument(bytes);
  return Array.from(document.pages(), (page, index) => {
    const lines = page.getText().split(/\s*\n\s*/);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    return {
      lines,
      text: lines.join(' '),
      size: [originalWidth, originalHeight].map(Math.round),
      async colourAt(across, down) {
        const { data, width, height } = await document.getPage(index).render({ scale: 0.2, render: 'bitmap' });
        const start = 4 * (Math.floor(down * height) * width + Math.floor(across * width));
        return [...data.subarray(start, start + 3)];
      },
    };
  });
}
