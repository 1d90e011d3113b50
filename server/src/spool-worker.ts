import { resultOf, type WorkResult } from './infra/jobs/work-result';
import { SpoolFile, type SpoolEntry } from './properties/store/spool-file';

const file = new SpoolFile();

export const add = (entries: SpoolEntry[]): Promise<WorkResult<void>> => resultOf(async () => file.add(entries));
export const fingerprint = (): Promise<WorkResult<string>> => resultOf(async () => file.fingerprint());
export const take = (count: number): Promise<WorkResult<string[]>> => resultOf(async () => file.take(count));
