import type { Endpoint } from '@flipwright/core/api/endpoint';
import type { AccessCase } from '../testing/access-case';

const modules = import.meta.glob<{ accessCases: AccessCase[] }>('../*/tests/access-cases.ts', { eager: true });

export const ALL_ACCESS_CASES = Object.values(modules).flatMap(({ accessCases }) => accessCases);

export const nameOf = ({ method, path }: Endpoint) => `${method.toUpperCase()} ${path}`;
