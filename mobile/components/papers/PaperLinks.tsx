import type { ReactElement } from 'react';
import { Button } from '@/components/base';
import { useGo } from '@/hooks/useGo';

interface Props {
  applicationId: string;
  hasAgreement: boolean;
  /** Given once it is repaid. */
  clearedAccountId?: string;
}

export function PaperLinks({ applicationId, hasAgreement, clearedAccountId }: Props): ReactElement {
  const go = useGo();
  return (
    <>
      {clearedAccountId !== undefined && (
        <Button
          kind="outlined"
          icon="ribbon-outline"
          label="Clearance letter"
          onPress={() => go.open('Clearance', { accountId: clearedAccountId })}
        />
      )}
      {hasAgreement && (
        <Button
          kind="outlined"
          icon="reader-outline"
          label="Agreement"
          onPress={() => go.open('Agreement', { applicationId })}
        />
      )}
      {go.canOpen('Attachments') && (
        <Button
          kind="outlined"
          icon="attach"
          label="Photos of papers"
          onPress={() => go.open('Attachments', { applicationId })}
        />
      )}
    </>
  );
}
