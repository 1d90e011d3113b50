import { getClientSettings, getHealth } from '@flipwright/core/api/health';
import { accessCase } from '../../testing/access-case';

export const accessCases = [accessCase(getHealth, () => ({})), accessCase(getClientSettings, () => ({}))];
