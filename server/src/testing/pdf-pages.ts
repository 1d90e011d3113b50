import { getDocumentProxy } from 'unpdf';

/** Each page's text as a PDF reader finds it, and how far to the right its level text reaches. */
export async function pdfPages(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    const runs = items.filter((item) => 'str' in item);
    pages.push({
      text: runs
        .map(({ str }) => str)
        .join(' ')
        .replace(/\s+/g, ' '),
      rightEdge: Math.max(
        ...runs.filter(({ transform }) => transform[1] === 0).map(({ transform, width }) => transform[4] + width),
      ),
    });
  }
  return pages;
}

export async function pdfText(bytes: Uint8Array) {
  return (await pdfPages(bytes)).map(({ text }) => text).join('\n');
}
