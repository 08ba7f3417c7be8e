import { useEffect, useState, type ReactElement } from "react";

import { loadCodeRequest } from "@/lib/account/signIn";
import { MS_PER_SECOND } from "@/lib/domain/time";

import { DevServerClient, type SentCode } from "../../fixtures/accounts";
import { PREVIEW_API_URL } from "../apiUrl";
import type { PhoneHandle } from "../phone/phoneHandle";
import { Row, Section } from "./controls";

interface AccountSectionProps {
  phone: PhoneHandle;
}

const server = new DevServerClient(PREVIEW_API_URL);

export function AccountSection({ phone }: AccountSectionProps): ReactElement {
  const [sentCode, setSentCode] = useState<SentCode>();
  const [codeError, setCodeError] = useState<string | null>(null);
  const [isLoadingDemo, setIsLoadingDemo] = useState(false);
  const [demoStatus, setDemoStatus] = useState("Two dogs, 60 walks and a friend.");

  useEffect(() => {
    async function refreshCode(): Promise<void> {
      const request = await loadCodeRequest(phone.device.services);
      const codes = request ? await server.listSentCodes(request.email) : [];
      setSentCode(codes.at(0));
      setCodeError(null);
    }
    const interval = setInterval(() => {
      refreshCode().catch((error: unknown) => setCodeError(`Can't read the mail sink: ${error}`));
    }, MS_PER_SECOND);
    return () => clearInterval(interval);
  }, [phone]);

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
      {sentCode ? (
        <Row label={sentCode.email}>
          <code>{sentCode.code}</code>
        </Row>
      ) : (
        <p>Sign in with any email address. Its code appears here.</p>
      )}
      {codeError && <p role="alert">{codeError}</p>}
      <div className="actions">
        <button disabled={isLoadingDemo} onClick={loadDemoSeason}>
          Load the demo season
        </button>
        <p role="status">{isLoadingDemo ? "Loading…" : demoStatus}</p>
      </div>
    </Section>
  );
}
