import type { WebPageProps } from '@runut/mobile/services/device/web-page';
import { useEffect, useEffectEvent, useState } from 'react';
import { readConditions } from '../conditions';

async function fetchPage(url: string): Promise<string> {
  if (readConditions().offline) throw new Error('Offline');
  return (await fetch(url, { redirect: 'error' })).text();
}

/** The server forbids framing its pages, so this fetches one and frames the copy. */
export function FramedWebPage({ url, title, mayOpen, onUnreachable }: WebPageProps) {
  const [address, setAddress] = useState(url);
  const [html, setHtml] = useState<string>();
  const fail = useEffectEvent(onUnreachable);
  useEffect(() => void fetchPage(address).then(setHtml, () => fail()), [address]);

  function submit(event: SubmitEvent) {
    event.preventDefault();
    const inputs = Array.from((event.target as HTMLFormElement).querySelectorAll('input'));
    const next = new URL(address);
    next.search = new URLSearchParams(inputs.map(({ name, value }) => [name, value])).toString();
    if (mayOpen(next.href)) setAddress(next.href);
  }

  return (
    html !== undefined && (
      <iframe
        title={title}
        srcDoc={html}
        sandbox="allow-same-origin allow-forms"
        onLoad={({ currentTarget }) =>
          currentTarget.contentDocument?.addEventListener('submit', submit)
        }
        style={{ flex: 1, border: 0 }}
      />
    )
  );
}
