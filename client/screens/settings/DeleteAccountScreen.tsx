import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ExpiredTokenNotice } from "@/components/sync/ExpiredTokenNotice";
import { useAccount } from "@/contexts/AccountContext";
import { useDialog } from "@/contexts/DialogContext";
import { useUser } from "@/contexts/SessionContext";
import { useToast } from "@/contexts/ToastContext";
import { useRecordCounts } from "@/hooks/data/records";
import { useSyncStatus } from "@/hooks/data/useSyncStatus";
import { getUserMessage } from "@/lib/errors";
import { formatCount } from "@/lib/format/labels";
import type { ScreenProps } from "@/navigation/types";

export function DeleteAccountScreen({ navigation }: ScreenProps<"DeleteAccount">): ReactElement {
  const { email } = useUser();
  const { deleteAccount } = useAccount();
  const { confirm } = useDialog();
  const { showToast } = useToast();
  const isTokenExpired = useSyncStatus((status) => status.isTokenExpired);
  const { data: counts } = useRecordCounts();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast("Your account and data have been deleted."),
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: "Delete everything?",
      message: `The account ${email} and its whole log will be gone for good.`,
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <>
      {deletion.error && (
        <Notice tone="danger" title="Not deleted yet" message={getUserMessage(deletion.error)} />
      )}
      <Button
        label="Delete my account"
        variant="danger"
        disabled={isTokenExpired}
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen title="Delete account" footer={footer}>
      {isTokenExpired && <ExpiredTokenNotice />}
      <AppText>
        This removes your account from Spoorline&apos;s server and from this phone. It can&apos;t be
        undone.
      </AppText>
      <ListGroup
        title="What is deleted"
        footnote="Trails that others have copied from you stay in their own logs."
      >
        <ListRow
          icon="trail"
          title="Trails and walks"
          subtitle={
            counts &&
            `${formatCount(counts.trackCount, "trail")}, ${formatCount(counts.walkCount, "walk")}`
          }
        />
        <ListRow icon="dog" title="Dogs" subtitle="Profiles, photos and statistics" />
        <ListRow icon="users" title="Friends" subtitle="Also your posts and share codes" />
      </ListGroup>
      <Button
        label="Export my data first"
        icon="download"
        variant="outline"
        onPress={() => navigation.navigate("ExportData")}
      />
    </Screen>
  );
}
