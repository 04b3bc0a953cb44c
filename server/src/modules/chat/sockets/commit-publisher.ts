import type { BackgroundContext } from '../../../context.js';
import { enqueuePush } from '../../notifications/push-job.js';
import { publishSignal } from '../signals.js';

const FLUSH_DELAY_MS = 10;
/** Keeps a signal under PostgreSQL's limit of 8,000 bytes. */
const POSITIONS_PER_SIGNAL = 60;

interface CommittedRange {
  teamId: string;
  firstSequenceNumber: number;
  lastSequenceNumber: number;
}

/**
 * Publishes committed messages to the other processes and the push queue, in batches. NOTIFY takes
 * a database-wide lock at commit, so sending it inside each insert would serialize all teams.
 */
export class CommitPublisher {
  private readonly pendingRanges = new Map<string, CommittedRange>();
  private flushTimer: NodeJS.Timeout | undefined;

  constructor(private readonly context: BackgroundContext) {}

  publishCommit(range: CommittedRange): void {
    const { firstSequenceNumber } = this.pendingRanges.get(range.teamId) ?? range;
    this.pendingRanges.set(range.teamId, { ...range, firstSequenceNumber });
    this.flushTimer ??= setTimeout(() => void this.flushCommits(), FLUSH_DELAY_MS);
  }

  async flushCommits(): Promise<void> {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    const ranges = [...this.pendingRanges.values()];
    this.pendingRanges.clear();
    try {
      await this.signalProcesses(ranges);
      await this.enqueuePushes(ranges);
    } catch (error) {
      this.context.log.warn({ err: error }, 'Publishing chat commits failed');
    }
  }

  private async signalProcesses(ranges: CommittedRange[]): Promise<void> {
    for (let index = 0; index < ranges.length; index += POSITIONS_PER_SIGNAL) {
      const positions = ranges
        .slice(index, index + POSITIONS_PER_SIGNAL)
        .map(({ teamId, lastSequenceNumber }) => ({ teamId, sequenceNumber: lastSequenceNumber }));
      await publishSignal(this.context.database, { type: 'advanced', positions });
    }
  }

  private async enqueuePushes(ranges: CommittedRange[]): Promise<void> {
    const { config, database } = this.context;
    // The job would do nothing without a relay, and chat is busy enough for that to matter.
    if (config.PUSH_RELAY_URL === undefined) return;
    for (const range of ranges) await enqueuePush(database, { subject: 'message', ...range });
  }
}
