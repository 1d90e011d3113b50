import type { FileDownload } from '@flipwright/core/api/endpoint';
import { dealReport } from './deals/report/paper';
import { resultOf, type WorkResult } from './infra/jobs/work-result';
import type { Paper, PaperOrder } from './infra/pdf/thread';
import { LOAN_PAPERS } from './loans/papers';

const PAPERS: Paper<never>[] = [dealReport, ...Object.values(LOAN_PAPERS)];

export default function draw({ name, input }: PaperOrder): Promise<WorkResult<FileDownload>> {
  const paper = PAPERS.find((each) => each.name === name);
  if (!paper) throw new Error(`The paper ${name} is not listed`);
  return resultOf(() => paper.render(...(input as never)));
}
