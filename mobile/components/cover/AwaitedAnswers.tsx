import type { ReactElement } from 'react';
import { type ApplicationReview, coverRoutes, type Guarantor } from '@lending/core';
import { Notice, toast } from '@/components/base';
import { useConfirm } from '@/hooks/useConfirm';
import { useSend } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';

/** A loan that goes by deposits cannot be approved until each of these has agreed. */
export function AwaitedAnswers({ application }: { application: ApplicationReview }): ReactElement | null {
  const { money } = useMoney();
  const confirm = useConfirm();
  const signing = useSend(coverRoutes.sign);
  if (application.savingsMultiple === null || application.status !== 'submitted') return null;

  async function sign({ id, name, amount }: Guarantor): Promise<void> {
    const message = `${money(amount)} of their deposits is locked on approval, and they are texted.`;
    if (!(await confirm({ title: `Has ${name} signed?`, message, action: 'Yes, I have their signature' })))
      return;
    if ((await signing.send({ params: { id } })).ok) toast.success('Signature recorded');
  }
  return (
    <>
      {application.guarantors
        .filter(({ answer }) => !answer)
        .map((guarantor) => (
          <Notice
            key={guarantor.id}
            message={`${guarantor.name} has yet to agree, in their own app or on paper.`}
            action={{ label: 'Record signature', onPress: () => sign(guarantor) }}
          />
        ))}
      <Notice tone="bad" message={signing.failure?.message} />
    </>
  );
}
