import { buildFriendship } from "../../../dev/fixtures/socialRecords";
import { describeRequestResult, groupFriendships, listRemovedUserIds } from "./friendships";

describe("groupFriendships", () => {
  it("groups by state and direction, and omits declined requests", () => {
    const incoming = buildFriendship({ state: "pending", direction: "incoming" });
    const outgoing = buildFriendship({ state: "pending", direction: "outgoing" });
    const accepted = buildFriendship({ state: "accepted", direction: "incoming" });
    const declined = buildFriendship({ state: "declined" });

    expect(groupFriendships([declined, accepted, outgoing, incoming])).toEqual({
      incoming: [incoming],
      outgoing: [outgoing],
      accepted: [accepted],
    });
  });
});

describe("listRemovedUserIds", () => {
  const friend = buildFriendship();

  it("lists a friend who is missing from the current list", () => {
    const other = buildFriendship();
    expect(listRemovedUserIds([friend, other], [other])).toEqual([friend.userId]);
  });

  it("lists a removed friend who has sent a new request since", () => {
    expect(listRemovedUserIds([friend], [{ ...friend, state: "pending" }])).toEqual([
      friend.userId,
    ]);
  });

  it("ignores a cancelled request", () => {
    expect(listRemovedUserIds([{ ...friend, state: "pending" }], [])).toEqual([]);
  });
});

describe("describeRequestResult", () => {
  it.each([
    ["pending", false, "Request sent to Ola"],
    ["pending", true, "You have already asked Ola"],
    ["accepted", false, "You and Ola are now friends"],
    ["accepted", true, "You and Ola are already friends"],
  ] as const)("describes state %s with alreadyExisted %s", (state, alreadyExisted, expected) => {
    expect(describeRequestResult({ ...buildFriendship({ state }), alreadyExisted })).toBe(expected);
  });
});
