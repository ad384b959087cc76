import type { Kysely, Selectable } from 'kysely';
import type { AccessTables } from './access';
import type { CashTables } from './cash';
import type { CheckoutTables } from './checkout';
import type { CollateralTables } from './collateral';
import type { CollectionTables } from './collections';
import type { ImportTables } from './imports';
import type { JournalTables } from './journal';
import type { LendingTables } from './lending';
import type { LoanChangeTables } from './loan-changes';
import type { MoneyTables } from './money';
import type { NumberTables } from './numbers';
import type { PaperTables } from './papers';
import type { PayoutTables } from './payouts';
import type { PeopleTables } from './people';
import type { ReportTables } from './reports';
import type { RecordTables } from './records';
import type { SavingsTables } from './savings';
import type { RoundTables } from './rounds';
import type { TransferTables } from './transfers';

/** Grouped as the migration groups them. Money is in minor units, and an insert may leave out a nullable column. */
export interface Tables
  extends
    PeopleTables,
    AccessTables,
    LendingTables,
    CollateralTables,
    PaperTables,
    PayoutTables,
    MoneyTables,
    NumberTables,
    JournalTables,
    ImportTables,
    LoanChangeTables,
    CashTables,
    CollectionTables,
    SavingsTables,
    TransferTables,
    CheckoutTables,
    RoundTables,
    ReportTables,
    RecordTables {}

export type Db = Kysely<Tables>;
export type Row<T extends keyof Tables> = Selectable<Tables[T]>;
