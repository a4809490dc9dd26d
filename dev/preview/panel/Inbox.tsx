import { useEffect, useState, type ReactElement } from 'react';

interface InboxMessage {
  to: string;
  code: string | null;
  subject: string;
}

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 5;

async function fetchMessages(): Promise<InboxMessage[]> {
  const response = await fetch(`${import.meta.env.VITE_SERVER_URL}/dev/inbox`);
  const page: { items: InboxMessage[] } = await response.json();
  return page.items.slice(0, MAX_MESSAGE_COUNT);
}

export function Inbox(): ReactElement {
  const [messages, setMessages] = useState<InboxMessage[] | null>([]);
  useEffect(() => {
    const timer = setInterval(
      () => fetchMessages().then(setMessages, () => setMessages(null)),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);
  return (
    <section>
      <h2>Sign-in codes</h2>
      <p>Staff: empfang@stadtpark.example. Patient: anna@example.org, or any address.</p>
      {messages === null && <p>The server is not reachable.</p>}
      <ul>
        {messages?.map((message, index) => (
          <li key={index}>
            <b>{message.code ?? message.subject}</b> {message.to}
          </li>
        ))}
      </ul>
    </section>
  );
}
