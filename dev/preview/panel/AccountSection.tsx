import { useEffect, useState, type ReactElement } from "react";

import { MS_PER_SECOND } from "@/lib/domain/time";

import { DevServerClient, type SentCode } from "../../fixtures/accounts";
import { PREVIEW_API_URL } from "../apiUrl";
import type { PhoneHandle } from "../phone/phoneHandle";
import { Row, Section } from "./controls";

interface AccountSectionProps {
  phone: PhoneHandle;
}

const LISTED_CODE_COUNT = 2;
const server = new DevServerClient(PREVIEW_API_URL);

export function AccountSection({ phone }: AccountSectionProps): ReactElement {
  /** Null while the server does not answer. */
  const [codes, setCodes] = useState<SentCode[] | null>([]);
  const [isLoadingDemo, setIsLoadingDemo] = useState(false);
  const [demoStatus, setDemoStatus] = useState("Two dogs, 60 walks and a friend.");

  useEffect(() => {
    const refreshCodes = (): void =>
      void server.listSentCodes().then(setCodes, () => setCodes(null));
    const interval = setInterval(refreshCodes, MS_PER_SECOND);
    return () => clearInterval(interval);
  }, []);

  async function loadDemoSeason(): Promise<void> {
    setIsLoadingDemo(true);
    try {
      await phone.loadDemoSeason({ hasFriend: true });
      setDemoStatus("Loaded.");
    } catch (error) {
      setDemoStatus(String(error));
    } finally {
      setIsLoadingDemo(false);
    }
  }

  return (
    <Section label="Account">
      {codes === null && <p role="alert">The server at {PREVIEW_API_URL} does not answer.</p>}
      {codes?.length === 0 && <p>Sign in with any email address. Its code appears here.</p>}
      {codes?.slice(0, LISTED_CODE_COUNT).map(({ email, code }) => (
        <Row key={email + code} label={email}>
          <code>{code}</code>
        </Row>
      ))}
      <div className="actions">
        <button disabled={isLoadingDemo} onClick={loadDemoSeason}>
          Load the demo season
        </button>
        <p role="status">{isLoadingDemo ? "Loading…" : demoStatus}</p>
      </div>
    </Section>
  );
}
