import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { DAY_MS, formatDate, formatTimestamp, type Timestamp } from '../calendar';
import { CURRENT_DATA_DAYS } from '../comps';
import { formatCount, formatNumber } from '../money';
import type { HealthFacts } from './facts';

const HOUR_MS = DAY_MS / 24;
const GIGABYTE = 1e9;
const LIMITS = {
  listingDays: 7,
  /** Two scheduled runs missed. */
  leadRunHours: 13,
  mailHours: 0.25,
  backupDays: 2,
  freeGigabytes: 2,
};

/** `failing` is broken now; `attention` is missing or getting old. */
export interface HealthProblem {
  severity: 'failing' | 'attention';
  advice: string;
}

export interface HealthCheck {
  id: 'market' | 'leads' | 'mail' | 'backup' | 'jobs' | 'storage';
  title: string;
  readings: { label: string; value: string; note?: string }[];
  problem: HealthProblem | null;
}

const failing = (advice: string): HealthProblem => ({ severity: 'failing', advice });
const attention = (advice: string): HealthProblem => ({ severity: 'attention', advice });
const hoursSince = (time: string, { at }: HealthFacts): number => (Date.parse(at) - Date.parse(time)) / HOUR_MS;

function ageReading(label: string, time: Timestamp | null, facts: HealthFacts): HealthCheck['readings'][number] {
  if (time === null) return { label, value: 'Never' };
  const value = hoursSince(time, facts) < 1 / 60 ? 'Just now' : `${formatDistanceStrict(time, facts.at)} ago`;
  return { label, value, note: formatTimestamp(time) };
}

function marketProblem(facts: HealthFacts): HealthProblem | null {
  const { datasetCount, newestSale, listingsImportedAt } = facts.market;
  if (datasetCount === 0) return attention('Members share only the sample market. Import real sales and listings.');
  if (newestSale === null) return attention('There are no sales to use as comps. Import recent sales.');
  if (hoursSince(newestSale, facts) >= (CURRENT_DATA_DAYS + 1) * 24)
    return attention(`No sale is from the last ${CURRENT_DATA_DAYS} days, so values are dated. Import recent sales.`);
  if (listingsImportedAt === null) return attention('There are no listings to find leads in. Import some.');
  if (hoursSince(listingsImportedAt, facts) > LIMITS.listingDays * 24)
    return attention('Leads may be for homes that have sold since. Import current listings.');
  return null;
}

function leadProblem(facts: HealthFacts): HealthProblem | null {
  const { lastFinishedAt, hasLastFailed } = facts.leads;
  if (hasLastFailed) return failing("The last run failed. Find the cause in the server's log, then run it again.");
  if (lastFinishedAt === null) return attention('No run has finished yet. If none is under way, start one.');
  if (hoursSince(lastFinishedAt, facts) > LIMITS.leadRunHours)
    return failing("Runs are due every 6 hours. Start one, and read the server's log if it does not finish.");
  return null;
}

function mailProblem(facts: HealthFacts): HealthProblem | null {
  const { hasRelay, failedCount, waitingSince } = facts.mail;
  if (!hasRelay) return attention('No email is sent, password resets included. Set SMTP_URL and restart the server.');
  if (failedCount > 0) return failing("Some email could not be sent. Read the relay's answer, then send it again.");
  if (waitingSince !== null && hoursSince(waitingSince, facts) > LIMITS.mailHours)
    return attention('Email is waiting. Check that the relay at SMTP_URL is up.');
  return null;
}

function backupProblem(facts: HealthFacts): HealthProblem | null {
  if (facts.lastBackupAt !== null && hoursSince(facts.lastBackupAt, facts) <= LIMITS.backupDays * 24) return null;
  return attention('Run “flipwright backup FILE” on the server every day, and keep the file on another machine.');
}

export function healthChecks(facts: HealthFacts): HealthCheck[] {
  const { market, leads, mail, failingJobs, storage } = facts;
  const freeGigabytes = storage.freeBytes / GIGABYTE;
  return [
    {
      id: 'market',
      title: 'Market data',
      readings: [
        { label: 'Newest sale', value: market.newestSale ? formatDate(market.newestSale) : 'None' },
        ageReading('Listings imported', market.listingsImportedAt, facts),
      ],
      problem: marketProblem(facts),
    },
    {
      id: 'leads',
      title: 'Lead runs',
      readings: [ageReading('Last finished', leads.lastFinishedAt, facts)],
      problem: leadProblem(facts),
    },
    {
      id: 'mail',
      title: 'Mail',
      readings: [
        {
          label: 'Waiting',
          value: formatNumber(mail.waitingCount),
          note: mail.waitingSince ? `Since ${formatTimestamp(mail.waitingSince)}` : undefined,
        },
        { label: 'Failed', value: formatNumber(mail.failedCount) },
      ],
      problem: mailProblem(facts),
    },
    {
      id: 'backup',
      title: 'Backup',
      readings: [ageReading('Last taken', facts.lastBackupAt, facts)],
      problem: backupProblem(facts),
    },
    {
      id: 'jobs',
      title: 'Background jobs',
      readings:
        failingJobs.length === 0
          ? [{ label: 'Failing', value: 'None' }]
          : failingJobs.map(({ name, failures }) => ({ label: name, value: formatCount(failures, 'failure') })),
      problem:
        failingJobs.length === 0
          ? null
          : failing("Search the server's log for “a job failed” and fix the cause. Each is tried again by itself."),
    },
    {
      id: 'storage',
      title: 'Storage',
      readings: [
        { label: 'Database', value: storage.database, note: `Files are in ${storage.filesPlace}` },
        { label: 'Free on disk', value: `${freeGigabytes.toFixed(1)} GB` },
      ],
      problem:
        freeGigabytes < LIMITS.freeGigabytes
          ? attention('The disk under DATA_DIR is nearly full. Remove old backups from it, or enlarge it.')
          : null,
    },
  ];
}
