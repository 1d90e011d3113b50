import type { FileDownload } from '@flipwright/core/api/endpoint';
import { calendarDateOf, formatDate } from '@flipwright/core/calendar';
import { ecoaNotice, VALUATION_RIGHT, type Application } from '@flipwright/core/loans';
import { formatMoney } from '@flipwright/core/money';
import { AppError } from '../../infra/errors';
import { renderPdf } from '../../infra/pdf';
import { footerOf, writeLetterhead } from './letterhead';

/** The parts that 12 CFR 1002.9(a)(2) asks for, with the lender's details as they were on the day. */
export function renderDeclineNotice(application: Application): Promise<FileDownload> {
  const { decline, submittedAt, answers, reference, isSample } = application;
  if (!decline || !submittedAt) throw new AppError('conflict', 'This application has not been declined.');
  const { lender, reasons, declinedAt } = decline;
  const title = 'Notice of action taken';
  const amount = answers.loanAmount === null ? '' : ` of ${formatMoney(answers.loanAmount)}`;
  return renderPdf({ title: `${title} ${reference}`, footer: footerOf(application, lender), isSample }, (pdf) => {
    writeLetterhead(pdf, application, { title, lender, date: calendarDateOf(new Date(declinedAt)) });
    pdf.paragraph(
      `On ${formatDate(calendarDateOf(new Date(submittedAt)))} you applied to ${lender.name} for a business-purpose loan${amount}. We have declined your application.`,
    );
    pdf.heading(reasons.length > 1 ? 'Our principal reasons' : 'Our principal reason');
    pdf.table(
      [{ weight: 1 }, { weight: 20 }],
      reasons.map((reason, index) => ({ cells: [`${index + 1}.`, reason] })),
    );
    pdf.heading('Your right to the valuation').space(3);
    pdf.paragraph(`${VALUATION_RIGHT} Download it from this application in the app, or ask us at the address above.`);
    pdf.heading('Equal Credit Opportunity Act notice').space(3).paragraph(ecoaNotice(lender));
  });
}
