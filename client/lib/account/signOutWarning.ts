import { formatCount } from "@/lib/format/labels";

interface UnsavedWork {
  unsentRecordCount: number;
  isRecording: boolean;
}

/** What the user should know before signing out. */
export function getSignOutMessage({ unsentRecordCount, isRecording }: UnsavedWork): string {
  const warnings = [];
  if (isRecording) warnings.push("Your recording will stop.");
  if (unsentRecordCount > 0) {
    const verb = unsentRecordCount === 1 ? "is" : "are";
    warnings.push(`${formatCount(unsentRecordCount, "item")} ${verb} not backed up yet.`);
  }
  return warnings.length > 0
    ? `${warnings.join(" ")} Everything stays on this phone, and is here when you sign in with the same email.`
    : "Everything is backed up, and is here when you sign in again.";
}
