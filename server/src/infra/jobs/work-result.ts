import { AppError, asAppError, isOutage, rootCause } from '../errors';

/** What a thread hands back. An error that crosses threads loses its class and fields, so a refusal goes as data. */
export type WorkResult<Output> = { output: Output } | { refusal: Pick<AppError, 'code' | 'message' | 'details'> };

export async function resultOf<Output>(work: () => Promise<Output>): Promise<WorkResult<Output>> {
  try {
    return { output: await work() };
  } catch (error) {
    if (!(error instanceof AppError) && !isOutage(error)) throw rootCause(error);
    const { code, message, details } = asAppError(error);
    return { refusal: { code, message, details } };
  }
}

export function outputOf<Output>(result: WorkResult<Output>): Output {
  if ('output' in result) return result.output;
  throw new AppError(result.refusal.code, result.refusal.message, result.refusal.details);
}
