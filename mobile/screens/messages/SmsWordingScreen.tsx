import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  figuresOf,
  MESSAGE_KINDS,
  messageRoutes,
  MESSAGES,
  prepareSmsText,
  sampleOf,
  signedBy,
  type SmsWording,
  wordingProblem,
} from '@lending/core';
import { Button, Card, Loaded, Notice, Page, Stack, StatementRow, Text, toast } from '@/components/base';
import { SaveButton, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMe } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import { countOf } from '@/utils/plural';

const NEED_WORDS = { always: 'Needed', sometimes: 'Needed, in [ ]', optional: 'Optional' };

function Preview({ kind, wording, howToPay }: SmsWording & { howToPay: string }): ReactElement {
  const { name, currency } = useMe().organization;
  const [usual, longest] = [false, true].map((all) =>
    prepareSmsText(
      signedBy(name, sampleOf(kind, wording, { currency, longest: all, known: { how_to_pay: howToPay } })),
    ),
  );
  const shown = [
    { label: 'Usually', sms: usual },
    { label: 'With everything in brackets', sms: longest?.text === usual?.text ? undefined : longest },
  ];
  return (
    <Card title="Preview">
      {shown.map(
        ({ label, sms }) =>
          sms && (
            <Stack key={label} gap="xs">
              <Text variant="label">{`${label}: ${countOf(sms.parts, 'SMS part')}`}</Text>
              <Text>{sms.text}</Text>
            </Stack>
          ),
      )}
      {usual?.alphabet === 'ucs2' && (
        <Notice message="Some of these letters are not in the SMS alphabet, so each part holds 70 characters and not 160." />
      )}
    </Card>
  );
}

function WordingForm({ stored, howToPay }: { stored: SmsWording; howToPay: string }): ReactElement {
  const go = useGo();
  const { kind } = stored;
  const { label, standard } = MESSAGES[kind];
  const form = useRouteForm(messageRoutes.reword, {
    params: { id: kind },
    defaults: { wording: stored.wording },
    seen: { wording: stored.wording },
    check: ({ wording }) => ({ wording: wordingProblem(kind, wording ?? '') ?? undefined }),
    onSaved: () => {
      toast.success('Wording saved');
      go.back();
    },
  });
  const wording = useWatch({ control: form.control, name: 'wording' }) ?? '';
  const problem = wordingProblem(kind, wording);
  return (
    <Page title={label} footer={<SaveButton form={form} label="Save wording" needsConnection />}>
      <TextField
        control={form.control}
        name="wording"
        label="Wording"
        hint="Use any language. Words in [ ] are left out when their figure is not there."
        multiline
        autoCorrect={false}
      />
      {problem ? (
        !form.formState.errors.wording && <Notice message={problem} />
      ) : (
        <Preview kind={kind} wording={wording.replace(/\s+/g, ' ')} howToPay={howToPay} />
      )}
      {wording !== standard && (
        <Button
          kind="outlined"
          label="Use the standard words"
          onPress={() => form.setValue('wording', standard, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      <Card rows title="Figures">
        {[...figuresOf(kind)].map(([name, { need, means }]) => (
          <StatementRow key={name} dense copyable label={means} note={NEED_WORDS[need]} value={`{${name}}`} />
        ))}
      </Card>
    </Page>
  );
}

export function SmsWordingScreen({ route: { params } }: ScreenProps<'SmsWording'>): ReactElement {
  const settings = useRead(messageRoutes.get, {}, { pollMs: 0 });
  const kind = MESSAGE_KINDS.find((known) => known === params?.kind) ?? 'receipt';
  const stored = settings.data?.wordings.find((wording) => wording.kind === kind);
  if (settings.data && stored) return <WordingForm stored={stored} howToPay={settings.data.howToPay} />;
  return (
    <Page title={MESSAGES[kind].label}>
      <Loaded read={settings}>{() => null}</Loaded>
    </Page>
  );
}
