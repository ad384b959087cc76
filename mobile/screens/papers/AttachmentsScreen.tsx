import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import {
  type Attachment,
  ATTACHMENT_KINDS,
  ATTACHMENT_LABELS,
  type AttachmentKind,
  MANAGERS,
  paperRoutes,
} from '@lending/core';
import { Button, Card, Loaded, MoneyRow, Notice, Page, Sheet, Text, toast } from '@/components/base';
import { FetchedPhoto } from '@/components/collateral/Photo';
import { PhotoField } from '@/components/collateral/PhotoField';
import { ChoiceField, ReasonSheet } from '@/components/form';
import { useClock } from '@/hooks/useClock';
import { usePhoto } from '@/hooks/useFile';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useHasRole } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';
import type { Upload } from '@/services/upload';

const KINDS = ATTACHMENT_KINDS.map((value) => ({ value, label: ATTACHMENT_LABELS[value] }));

function AttachmentSheet({
  attachment,
  onClose,
}: {
  attachment: Attachment;
  onClose: () => void;
}): ReactElement {
  const manager = useHasRole(MANAGERS);
  const [removing, setRemoving] = useState(false);
  const params = { id: attachment.id };
  const photo = usePhoto(paperRoutes.photo, { params });
  const label = ATTACHMENT_LABELS[attachment.kind];
  if (removing) {
    return (
      <ReasonSheet
        route={paperRoutes.detach}
        options={{ params }}
        title="Delete this photo"
        message="It cannot be brought back."
        action="Delete photo"
        danger
        done="Photo deleted"
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={label} onClose={onClose}>
      <FetchedPhoto photo={photo} label={label} upright={attachment.kind === 'signed_agreement'} />
      {manager && (
        <Button kind="text" tone="bad" label="Delete" needsConnection onPress={() => setRemoving(true)} />
      )}
    </Sheet>
  );
}

export function AttachmentsScreen({ route }: ScreenProps<'Attachments'>): ReactElement {
  const { formatInstant } = useClock();
  const params = { id: route.params.applicationId };
  const attachments = useRead(paperRoutes.attachments, { params });
  const form = useForm<{ kind: AttachmentKind }>({ defaultValues: { kind: 'signed_agreement' } });
  const [photo, setPhoto] = useState<Upload>();
  const [preparing, setPreparing] = useState(false);
  const [opened, setOpened] = useState<Attachment>();
  const sender = useSend(paperRoutes.attach);
  useLeaveGuard(photo !== undefined, { busy: sender.busy, justSaved: () => false });

  async function attach(file: Upload): Promise<void> {
    const outcome = await sender.send({ params, query: form.getValues(), file });
    if (!outcome.ok) return;
    setPhoto(undefined);
    toast.success('Photo attached');
  }

  const footer = photo && (
    <>
      <Notice tone="bad" message={sender.failure?.message} />
      <Button
        label="Attach photo"
        busy={sender.busy}
        disabled={preparing}
        needsConnection
        onPress={() => attach(photo)}
      />
    </>
  );
  return (
    <Page title="Photos of papers" reads={[attachments]} footer={footer}>
      <Loaded read={attachments}>
        {({ items }) => (
          <Card rows={items.length > 0} title="Attached">
            {items.length === 0 && (
              <Text variant="caption">None yet. Add the signed page or an ID below.</Text>
            )}
            {items.map((item) => (
              <MoneyRow
                key={item.id}
                icon={item.kind === 'id' ? 'id-card' : 'reader'}
                title={ATTACHMENT_LABELS[item.kind]}
                meta={`${item.createdByName} • ${formatInstant(item.createdAt)}`}
                onPress={() => setOpened(item)}
              />
            ))}
          </Card>
        )}
      </Loaded>
      <ChoiceField
        control={form.control}
        name="kind"
        label="Add a photo of"
        look="segments"
        options={KINDS}
      />
      <PhotoField
        form={form}
        required
        photo={photo}
        onChange={setPhoto}
        preparing={preparing}
        onPreparing={setPreparing}
      />
      {opened && <AttachmentSheet attachment={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
