import type { ReactElement } from 'react';
import { groupThousands, messageRoutes, MESSAGES, organizationRoutes, sum } from '@lending/core';
import { Card, Loaded, MoneyRow, Page, StatementRow, toast } from '@/components/base';
import { SwitchRow } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useMe, useOnline } from '@/hooks/useSession';

export function MessagesScreen(): ReactElement {
  const go = useGo();
  const online = useOnline();
  const { overdueRemindersOn } = useMe().organization;
  const settings = useRead(messageRoutes.get, {}, { pollMs: 0 });
  const { send, busy, failure } = useSend(organizationRoutes.edit);
  async function turn(on: boolean): Promise<void> {
    const outcome = await send({ body: { overdueRemindersOn: on } });
    if (outcome.ok) toast.success(`Overdue reminders are ${on ? 'on' : 'off'}`);
  }
  return (
    <Page title="SMS messages" reads={[settings]}>
      <SwitchRow
        label="Overdue reminders"
        hint="At 1, 7 and 30 days overdue, and at most one a day to a client. Not to those who switched reminders off."
        value={overdueRemindersOn}
        disabled={busy || !online}
        error={failure?.message}
        onChange={turn}
      />
      <Loaded read={settings}>
        {({ wordings, sentThisMonth: sent }) => (
          <>
            <Card rows title="Sent this month">
              <StatementRow dense label="Receipts and notices" value={groupThousands(sent.receipt)} />
              <StatementRow dense label="Reminders" value={groupThousands(sent.reminder)} />
              <StatementRow dense label="Security codes" value={groupThousands(sent.security_code)} />
              <StatementRow total label="Messages" value={groupThousands(sum(Object.values(sent)))} />
            </Card>
            <Card rows title="Wording">
              {wordings.map(({ kind, wording }) => (
                <MoneyRow
                  key={kind}
                  icon="chatbox-ellipses"
                  title={MESSAGES[kind].label}
                  note={wording === MESSAGES[kind].standard ? 'Standard words' : 'Your own words'}
                  onPress={() => go.open('SmsWording', { kind })}
                />
              ))}
            </Card>
          </>
        )}
      </Loaded>
    </Page>
  );
}
