import type { FileDownload } from '@flipwright/core/api/endpoint';
import { calendarDateOf, formatDate } from '@flipwright/core/calendar';
import { STATE_NAMES } from '@flipwright/core/geo';
import { hasLetter, type Application, type Lender } from '@flipwright/core/loans';
import { formatCount, formatMoney } from '@flipwright/core/money';
import { AppError } from '../../infra/errors';
import { renderPdf } from '../../infra/pdf';
import { applicantOf, footerOf, writeLetterhead } from './letterhead';

const USUAL_CONDITIONS =
  'Funding is subject to a signed purchase contract, a satisfactory valuation, clear title, insurance, verification ' +
  "of the application, and no material change in the applicant's circumstances. This letter is not a commitment to " +
  'lend, and puts the applicant under no obligation. The loan is for a business purpose only.';

/** It goes to a seller, so it leaves out the borrower's rate, rehab budget, ARV and cash. */
export function renderLetter(application: Application, lender: Lender | null): Promise<FileDownload> {
  const { status, answers, address, expert, reference } = application;
  const [terms] = application.terms;
  if (!terms || !hasLetter(application)) {
    const why = terms?.isExpired
      ? 'These terms have expired. Ask your expert for new ones.'
      : 'There is a letter only while an application is approved.';
    throw new AppError('conflict', why);
  }
  const [title, standing] =
    status === 'pre_approved'
      ? ['Pre-approval letter', 'pre-approved']
      : ['Conditional approval letter', 'conditionally approved'];
  const home = address || `an investment property${answers.state ? ` in ${STATE_NAMES[answers.state]}` : ''}`;
  const footer = `${footerOf(application, lender)} · Terms version ${terms.version}`;
  return renderPdf({ title: `${title} ${reference}`, footer, isSample: terms.isSample }, (pdf) => {
    writeLetterhead(pdf, application, { title, lender, date: calendarDateOf(new Date(terms.issuedAt)) });
    if (terms.isSample)
      pdf.paragraph('This letter rests on sample data. It is not an approval, and must not be sent with an offer.', {
        typeface: 'bold',
        color: 'caution',
      });
    pdf.paragraph('To whom it may concern:');
    pdf.paragraph(
      `${applicantOf(application)} is ${standing} for a loan of up to ${formatMoney(terms.loanAmount)} toward the purchase and renovation of ${home}.`,
    );
    pdf.space(4).figures([
      { label: 'Loan of up to', value: formatMoney(terms.loanAmount) },
      { label: 'Term', value: formatCount(terms.termMonths, 'month') },
      { label: 'Valid through', value: formatDate(terms.validThrough) },
    ]);
    pdf.space(4).paragraph(USUAL_CONDITIONS);
    const contact = expert ?? lender;
    if (!contact) return;
    pdf.heading('To confirm this letter').space(3);
    pdf.paragraph([contact.name, contact.phone, contact.email].filter(Boolean).join('\n'));
  });
}
