import type { ReactElement } from 'react';
import { formatDay, paperRoutes } from '@lending/core';
import { Card, Loaded, Page, Text } from '@/components/base';
import { PrintButton } from '@/components/papers/PrintButton';
import { useRead } from '@/hooks/useRead';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { clearanceAsHtml, clearanceParagraphs } from '@/utils/loanPapers';

export function ClearanceScreen({ route: { params } }: ScreenProps<'Clearance'>): ReactElement {
  const { organization } = useMe();
  const read = useRead(paperRoutes.clearance, { params: { id: params.accountId } });
  const { data } = read;
  return (
    <Page
      title="Clearance letter"
      reads={[read]}
      footer={data && !read.failure && <PrintButton html={() => clearanceAsHtml(data, organization)} />}
    >
      <Loaded read={read}>
        {(clearance) => (
          <Card title={organization.name}>
            <Text variant="caption">{formatDay(clearance.issuedOn)}</Text>
            {clearanceParagraphs(clearance, organization.currency).map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        )}
      </Loaded>
    </Page>
  );
}
