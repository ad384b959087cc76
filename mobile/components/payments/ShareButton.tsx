import type { ReactElement } from 'react';
import { Button, toast } from '@/components/base';
import { shareText } from '@/services/sharing';

export function ShareButton({ label, text }: { label: string; text: string }): ReactElement {
  async function share(): Promise<void> {
    const way = await shareText(text).catch(() => toast.error('Sharing did not start. Try again.'));
    if (way === 'copied') toast.success('Copied. Paste it into a message.');
  }
  return <Button grow kind="outlined" icon="share-social-outline" label={label} onPress={share} />;
}
