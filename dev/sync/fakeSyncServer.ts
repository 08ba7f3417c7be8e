import type { components } from "@/lib/api/generated";
import type { Change } from "@/lib/storage/changes";

type PullPage = components["schemas"]["PullPage"];

export function createErrorResponse(status: number, message = "Refused", headers = {}): Response {
  return Response.json({ code: "error", message, field: null }, { status, headers });
}

export function createPullPage(fields: Partial<PullPage> = {}): PullPage {
  const records = { user: null, dogs: [], tracks: [], walks: [], tombstones: [] };
  return { cursor: "0", hasMore: false, remainingCount: 0, ...records, ...fields };
}

/** Answers the two sync routes as a test scripts them. By default it applies every change. */
export class FakeSyncServer {
  readonly batches: Change[][] = [];
  readonly pulledCursors: (string | null)[] = [];
  /** Returns a response that replaces the server's own, or null. */
  interceptPush: (changes: Change[]) => Response | null = () => null;
  /** Returns the reason for refusing `change`, or null to apply it. */
  getRefusal: (change: Change) => string | null = () => null;
  answerPull: (cursor: string | null) => Response = () => Response.json(createPullPage());

  readonly fetch: typeof fetch = async (input) => {
    const request = input as Request;
    if (request.method === "GET") {
      const cursor = new URL(request.url).searchParams.get("since");
      this.pulledCursors.push(cursor);
      return this.answerPull(cursor);
    }
    const { changes }: { changes: Change[] } = await request.json();
    this.batches.push(changes);
    const results = changes.map((change) => {
      const message = this.getRefusal(change);
      return { changeId: change.id, status: message ? "refused" : "applied", code: null, message };
    });
    return this.interceptPush(changes) ?? Response.json({ results, cursorAdvance: null });
  };
}
