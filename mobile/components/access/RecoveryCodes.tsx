import type { ReactElement } from 'react';
import escape from 'lodash/escape';
import { Button, Card, Notice, Text } from '@/components/base';
import { useMe } from '@/hooks/useSession';
import { printHtml } from '@/services/sharing';

export function RecoveryCodes({ codes, onDone }: { codes: string[]; onDone: () => void }): ReactElement {
  const { name, organization } = useMe();
  const print = (): Promise<void> =>
    printHtml(
      `<!doctype html><meta charset="utf-8"><h1>Recovery codes</h1><p>${escape(`${name}, ${organization.name}`)}. Each works once.</p>` +
        `<pre style="font-size: 14pt; line-height: 2">${escape(codes.join('\n'))}</pre>`,
    );
  return (
    <>
      <Notice
        title="Keep these away from your phone"
        message="Each one signs you in once if you lose the app. They are not shown again."
      />
      <Card title="Recovery codes">
        {codes.map((code) => (
          <Text key={code} variant="label" selectable>
            {code}
          </Text>
        ))}
      </Card>
      <Button kind="outlined" icon="print-outline" label="Print" onPress={print} />
      <Button label="I have kept them" onPress={onDone} />
    </>
  );
}
