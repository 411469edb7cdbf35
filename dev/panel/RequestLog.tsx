import { useEffect, useState } from 'react';

import type { StubUrls } from '../sampleButtons';
import { STUB_REQUEST_EVENT, type LoggedRequest } from '../server/previewProtocol';

const MAX_ENTRY_COUNT = 100;

export function RequestLog({ stubUrls }: { stubUrls: StubUrls | null }) {
  const [requests, setRequests] = useState<LoggedRequest[]>([]);

  useEffect(() => {
    function addRequest(request: LoggedRequest) {
      setRequests((oldRequests) => [request, ...oldRequests].slice(0, MAX_ENTRY_COUNT));
    }
    import.meta.hot?.on(STUB_REQUEST_EVENT, addRequest);
    return () => import.meta.hot?.off(STUB_REQUEST_EVENT, addRequest);
  }, []);

  return (
    <section className="card log" aria-label="Stub requests">
      <header>
        <h2>Stub requests</h2>
        <code>{stubUrls?.url}</code>
      </header>
      {requests.length === 0 && (
        <p>
          No requests yet. Aim a button at <code>{stubUrls?.url}/status/200</code> and tap it.
        </p>
      )}
      <ol>
        {requests.map(({ method, path, receivedAt }, index) => (
          <li key={index}>
            <time>{new Date(receivedAt).toLocaleTimeString()}</time>
            <code>
              {method} {path}
            </code>
          </li>
        ))}
      </ol>
    </section>
  );
}
