import { expect } from "@playwright/test";

import type { Units } from "@/lib/domain/records";

import { createEmail, DevServerClient, type Account } from "../../dev/fixtures/accounts";
import { API_URL } from "./servers";

const server = new DevServerClient(API_URL);

export { createEmail };

export function createAccount(displayName: string, units?: Units): Promise<Account> {
  return server.createAccount(displayName, units);
}

/** Deletes the account through a session of its own, as another phone would. */
export async function deleteAccount({ email }: Account): Promise<void> {
  const { token } = await server.signIn(email);
  await server.call({ method: "DELETE", path: "/me", token });
}

/** Waits for a sign-in mail to `email` and returns the newest code. */
export async function readSignInCode(email: string): Promise<string> {
  const findCode = async (): Promise<string | undefined> =>
    (await server.listSentCodes(email)).at(0)?.code;
  await expect.poll(findCode, `a sign-in mail to ${email}`).toBeDefined();
  return (await findCode())!;
}

export function callApi<Result = unknown>(
  { token }: Account,
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  return server.call({ method, path, token, body });
}

export function makeFriends(sender: Account, receiver: Account): Promise<void> {
  return server.makeFriends(sender, receiver);
}
