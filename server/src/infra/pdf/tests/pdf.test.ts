import fc from 'fast-check';
import { expect, test } from 'vitest';
import { renderPdf } from '..';
import { pdfPages, pdfText } from '../../../testing/pdf-pages';
import { PAGE } from '../style';

const OPTIONS = { title: 'Test', footer: 'Footer' };
const printed = async (text: string) =>
  pdfText((await renderPdf(OPTIONS, (pdf) => pdf.title(text).paragraph(text))).bytes);

test('a letter first drawn as part of an accented one is still text in a later document', async () => {
  await printed('Žž Ķķ Ďď');
  expect(await printed('Zz Kk Dd')).toContain('Zz Kk Dd Zz Kk Dd');
});

test.for(['Nguyễn Thị Hồng', 'Дмитрий Щербаков', 'Kalanianaʻole', '王小明', '김민준', 'たなか'])(
  '%s prints in a title and in text',
  async (name) => expect(await printed(name.normalize('NFD'))).toContain(`${name} ${name}`),
);

test('what no font can draw is marked, never left blank', async () => {
  expect(await printed('Home \u{1F3E0} sweet')).toContain('Home \uFFFD sweet');
});

test('any text can be printed, in every typeface', async () => {
  const scripts = fc.integer({ min: 0, max: 0x2100 }).map((code) => String.fromCodePoint(code));
  const accents = fc.integer({ min: 0x300, max: 0x36f }).map((code) => String.fromCodePoint(code));
  const unit = fc.oneof(scripts, accents, fc.constantFrom(...'a مש'), fc.string({ unit: 'binary', maxLength: 1 }));
  const texts = fc.sample(fc.string({ unit, maxLength: 30 }), 100);
  const { bytes } = await renderPdf(OPTIONS, (pdf) => {
    for (const text of texts) pdf.title(text).paragraph(text).paragraph(text, { typeface: 'bold' });
    pdf.paragraph('The end');
  });
  expect(await pdfText(bytes)).toContain('The end');
});

test('a long table keeps every row inside the margins, with its header and the stamp on each page', async () => {
  const rows = Array.from({ length: 60 }, (_, index) => ({ cells: [`Row ${index}.`, 'W'.repeat(index * 2)] }));
  rows.push({ cells: ['Taller than a page', `${'word '.repeat(900)}last`] });
  const { bytes } = await renderPdf({ ...OPTIONS, isSample: true }, (pdf) =>
    pdf.table([{ title: 'Work' }, { title: 'Detail', align: 'right' }], rows),
  );
  const pages = await pdfPages(bytes);
  pages.forEach(({ text, rightEdge }, index) => {
    for (const part of ['Work Detail', 'SAMPLE', `Page ${index + 1} of ${pages.length}`]) expect(text).toContain(part);
    expect(rightEdge).toBeLessThan(PAGE.left + PAGE.contentWidth + 2);
  });
  const text = await pdfText(bytes);
  expect([text.match(/Row \d+\./g)?.length, text.match(/word/g)?.length]).toEqual([60, 900]);
});
