import { buildCodeLink, formatCode } from "./codes";

// Many messengers do not make a spoorline:// link tappable, so each text also spells the code.

export function buildFriendInvitation(code: string): string {
  return [
    `Train with me on Spoorline. Choose Add friend and type my code, ${formatCode(code)}, or open:`,
    buildCodeLink({ kind: "friend", code }),
  ].join("\n");
}

export function buildTrackInvitation(code: string, trackName: string): string {
  return [
    `Here is my trail “${trackName}” on Spoorline. Choose Import code and type ${formatCode(code)}, or open:`,
    buildCodeLink({ kind: "track", code }),
  ].join("\n");
}
