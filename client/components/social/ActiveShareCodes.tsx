import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useDialog } from "@/contexts/DialogContext";
import { useToast } from "@/contexts/ToastContext";
import type { TrackSummary } from "@/lib/domain/records";
import { formatDate } from "@/lib/format/time";
import { formatCode } from "@/lib/social/codes";
import { buildTrackInvitation } from "@/lib/social/invitations";
import type { ShareCode } from "@/lib/social/types";

import { ShareableCode } from "./ShareableCode";

interface ActiveShareCodesProps {
  track: TrackSummary;
  /** At least one, the newest first. */
  shareCodes: ShareCode[];
  onCreate: (isBlind: boolean) => Promise<void>;
  onRevoke: (code: string) => Promise<void>;
}

export function ActiveShareCodes({
  track,
  shareCodes: [newest, ...earlier],
  onCreate,
  onRevoke,
}: ActiveShareCodesProps): ReactElement {
  const { confirm } = useDialog();
  const { showToast } = useToast();
  // A code of a hidden track makes hidden copies, whichever way it was created.
  const isBlind = newest.blind || track.hidden;
  const expiryText = `until ${formatDate(newest.expiresAt)}`;

  async function revokeCode(code: string): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke ${formatCode(code)}?`,
      message: "Nobody can import it any more. Copies that were already made stay.",
      confirmLabel: "Revoke",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onRevoke(code);
    showToast("Code revoked");
  }

  return (
    <>
      <ShareableCode
        link={{ kind: "track", code: newest.code }}
        title={track.name}
        caption={isBlind ? `Blind trail · valid ${expiryText}` : `Valid ${expiryText}`}
        invitation={buildTrackInvitation(newest.code, track.name)}
      />
      <ListGroup>
        {!isBlind && (
          <ListRow
            icon="eye-off"
            title="Send blind instead"
            subtitle="Hides this trail and makes a blind code"
            trailing={null}
            onPress={() => onCreate(true)}
          />
        )}
        <ListRow
          icon="slash"
          title="Revoke code"
          isDestructive
          trailing={null}
          onPress={() => revokeCode(newest.code)}
        />
      </ListGroup>
      {earlier.length > 0 && (
        <ListGroup title="Earlier codes">
          {earlier.map(({ code, expiresAt }) => (
            <ListRow
              key={code}
              title={formatCode(code)}
              subtitle={`Valid until ${formatDate(expiresAt)}`}
              trailing={
                <Button
                  label="Revoke"
                  accessibilityLabel={`Revoke ${formatCode(code)}`}
                  variant="secondary"
                  size="small"
                  onPress={() => revokeCode(code)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
