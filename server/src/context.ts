import type { EventEmitter } from 'node:events';
import type { Demo } from '@lending/core';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import type { Store } from './db/store';
import type { SmsSender } from './providers/sms';

/** Everything a service needs from outside itself. */
export interface Context {
  store: Store;
  clock: Clock;
  log: Logger;
  /** Null until the operator connects one. */
  sms: SmsSender | null;
  /** Where gateways and people reach this server, without a closing slash. Null means no callbacks. */
  publicUrl: string | null;
  /** Whose disk is watched. */
  dataDir?: string;
  /** Set only in the demo. */
  describeDemo?: () => Promise<Demo>;
  /** Emitting a job's name runs it now instead of at its next turn. */
  wake: EventEmitter;
}
