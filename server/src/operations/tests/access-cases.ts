import { getServerHealth } from '@flipwright/core/api/operations';
import { accessCase } from '../../testing/access-case';

export const accessCases = [accessCase(getServerHealth, () => ({}))];
