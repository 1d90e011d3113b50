import type { AccessCase } from '../testing/access-case';

const modules = import.meta.glob<{ accessCases: AccessCase[] }>('../*/tests/access-cases.ts', { eager: true });

export const ALL_ACCESS_CASES = Object.values(modules).flatMap(({ accessCases }) => accessCases);
