import { setStringAsync } from 'expo-clipboard';

const DOWNLOAD_START_MS = 60_000;

/** A page keeps no files. */
export function removeCachedFiles(): Promise<void> {
  return Promise.resolve();
}

export async function shareFile(
  name: string,
  mimeType: string,
  content: ArrayBuffer | string,
): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'shared';
    await setStringAsync(text);
    return 'copied';
  }
}

export async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.display = 'none';
  frame.srcdoc = html;
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}
