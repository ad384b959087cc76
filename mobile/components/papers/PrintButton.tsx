import type { ReactElement } from 'react';
import { Button, toast } from '@/components/base';
import { printHtml } from '@/services/sharing';

/** The system's print dialog can also save a PDF. */
export function PrintButton({ html, grow }: { html: () => string; grow?: boolean }): ReactElement {
  return (
    <Button
      grow={grow}
      icon="print-outline"
      label="Print"
      onPress={() => printHtml(html()).catch(() => toast.error('Printing did not start. Try again.'))}
    />
  );
}
