import type { ReactElement } from 'react';
import { allowsStep, type ApplicationReview, applicationRoutes } from '@lending/core';
import { ApplicationFacts } from '@/components/applications/ApplicationFacts';
import { ClientPastCard } from '@/components/applications/ClientPastCard';
import { NextStep } from '@/components/applications/NextStep';
import { SchedulePreview } from '@/components/applications/SchedulePreview';
import { HistoryCard } from '@/components/audit/HistoryCard';
import { Card, IconButton, Loaded, Notice, Page, Text } from '@/components/base';
import { ChecksCards } from '@/components/checks/ChecksCards';
import { CollateralRow } from '@/components/collateral/CollateralRow';
import { AwaitedAnswers } from '@/components/cover/AwaitedAnswers';
import { GuarantorsCard } from '@/components/guarantors/GuarantorCards';
import { PaperLinks } from '@/components/papers/PaperLinks';
import { useGo } from '@/hooks/useGo';
import { useHistory } from '@/hooks/useHistory';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

function Review({ application }: { application: ApplicationReview }): ReactElement {
  const { collateral, status } = application;
  return (
    <>
      <Notice
        tone="bad"
        title={`Why it was ${application.withdrawn ? 'withdrawn' : 'rejected'}`}
        message={application.rejectReason}
      />
      <AwaitedAnswers application={application} />
      <ApplicationFacts application={application} />
      {status !== 'draft' && (
        <PaperLinks
          applicationId={application.id}
          hasAgreement={(status === 'approved' || status === 'disbursed') && !application.imported}
        />
      )}
      {!application.imported && <ClientPastCard past={application.past} />}
      <GuarantorsCard guarantors={application.guarantors} />
      <ChecksCards clientId={application.clientId} checks={application.checks} />
      <Card rows={collateral.length > 0} title="Collateral">
        {collateral.length === 0 && <Text variant="caption">None is linked.</Text>}
        {collateral.map((item) => (
          <CollateralRow key={item.id} item={item} inCard />
        ))}
      </Card>
      {status !== 'disbursed' && <SchedulePreview terms={application} />}
    </>
  );
}

export function ApplicationScreen({ route: { params } }: ScreenProps<'Application'>): ReactElement {
  const go = useGo();
  const application = useRead(applicationRoutes.get, { params });
  const history = useHistory(params.id);
  const { data } = application;
  return (
    <Page
      title="Application"
      right={
        data &&
        allowsStep(data.status, 'edit') && (
          <IconButton
            icon="create-outline"
            label="Edit application"
            onPress={() => go.open('EditApplication', params)}
          />
        )
      }
      reads={[application, history]}
      footer={data && <NextStep application={data} />}
    >
      <Loaded read={application}>
        {(loaded) => (
          <>
            <Review application={loaded} />
            <HistoryCard history={history} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
