import type { SeededRandom } from "../fixtures/random";

export const FAULTS = [
  "droppedRequest",
  "droppedReply",
  "repeatedRequest",
  "errorBeforeCommit",
  "errorAfterCommit",
  "editDuringRequest",
  "restartDuringRequest",
] as const;

type Fault = (typeof FAULTS)[number];

interface FaultOptions {
  random: SeededRandom;
  /** The share of requests that meet a fault. */
  getFaultRate(): number;
  /** Carries out the two faults that happen on the phone, and counts all of them. */
  onFault(fault: Fault): Promise<void>;
}

/** Wraps the real `fetch` in a network that fails in every way that a phone's can. */
export function createFaultyFetch({ random, getFaultRate, onFault }: FaultOptions): typeof fetch {
  return async (input, init) => {
    const sendRequest = (): Promise<Response> => fetch((input as Request).clone(), init);
    if (random.between(0, 1) >= getFaultRate()) return sendRequest();

    const fault = random.pick(FAULTS);
    const reachesServer = fault !== "droppedRequest" && fault !== "errorBeforeCommit";
    const response = reachesServer ? await sendRequest() : null;
    await onFault(fault);
    if (fault === "editDuringRequest" || fault === "restartDuringRequest") return response!;
    await response?.arrayBuffer();
    if (fault === "repeatedRequest") return sendRequest();
    if (fault.startsWith("dropped")) throw new TypeError("Network request failed");
    return new Response("Bad gateway", { status: 502 });
  };
}
