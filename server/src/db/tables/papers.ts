import type { AttachmentKind, GuarantorAnswer } from '@lending/core';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface PaperTables {
  guarantors: {
    number: Generated<number>;
    id: string;
    applicationId: string;
    clientId: string | null;
    /** These four are null for a client, whose own record has them. */
    name: string | null;
    phone: string | null;
    nationalId: string | null;
    nationalIdKey: string | null;
    amount: number;
    answer: GuarantorAnswer | null;
  };
  /** Each edit adds a row, and an organization's newest is in force. */
  wordings: { number: Generated<number>; orgId: string; cashLoan: string; creditSale: string };
  /** What the agreement said when its account started. */
  agreements: { accountId: string; wordingNumber: number | null; particulars: Json };
  attachments: {
    number: Generated<number>;
    id: string;
    applicationId: string;
    kind: AttachmentKind;
    /** SHA-256 of the bytes, by which a retry is known. Null once the picture has been deleted. */
    digest: string | null;
    createdBy: string;
    createdAt: Instant;
    mediaType: string;
    bytes: Buffer;
  };
}
