import { formatDate, type CalendarDate } from '@flipwright/core/calendar';
import { borrowsAsEntity, type Application, type Lender } from '@flipwright/core/loans';
import type { PdfWriter } from '../../infra/pdf';

export function applicantOf({ answers, borrowerName }: Application): string {
  return borrowsAsEntity(answers) && answers.entityName ? `${answers.entityName} (${borrowerName})` : borrowerName;
}

export function footerOf({ reference }: Application, lender: Lender | null): string {
  return [lender?.name, `Application ${reference}`].filter(Boolean).join(' · ');
}

interface Heading {
  title: string;
  lender: Lender | null;
  date: CalendarDate;
}

export function writeLetterhead(pdf: PdfWriter, application: Application, { title, lender, date }: Heading): void {
  if (lender) {
    const license = lender.licenseNumber && `License ${lender.licenseNumber}`;
    pdf.paragraph(lender.name, { typeface: 'serif', size: 15, color: 'accent' }).space(-5);
    pdf.note([lender.address, [lender.phone, lender.email, license].filter(Boolean).join(' · ')].join('\n'));
    pdf.space(4).rule('ink').space(22);
  }
  pdf.title(title).note(formatDate(date)).space(6);
  const facts = [
    ['Applicant', applicantOf(application)],
    ['Property', application.address || 'To be identified'],
    ['Reference', application.reference],
  ];
  pdf.table(
    [{ weight: 1 }, { weight: 5 }],
    facts.map(([label = '', value = '']) => ({ cells: [{ text: label, color: 'inkMuted' }, value] })),
  );
  pdf.space(8);
}
