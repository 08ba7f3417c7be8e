import { sql } from "drizzle-orm";
import { openDatabaseAsync } from "expo-sqlite";
import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import { openDatabase } from "@/lib/storage/database";
import { createDog, getDog } from "@/lib/storage/dogs";

import { buildDog } from "../../../dev/fixtures/records";
import { databases } from "./databases";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

/** Opens an account on sql.js behind expo-sqlite's interface, and tracks its open statements. */
async function openAccount() {
  const sqlite = new (await initSqlJs()).Database();
  const openStatements = new Set();

  function prepareSync(source) {
    const statement = sqlite.prepare(source);
    openStatements.add(statement);
    const execute = (readRow) => (params) => {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(readRow());
      return { getAllSync: () => rows };
    };
    return {
      executeSync: execute(() => statement.getAsObject()),
      executeForRawResultSync: execute(() => statement.get()),
      finalizeSync: () => openStatements.delete(statement),
    };
  }

  openDatabaseAsync.mockResolvedValue({ prepareSync, execAsync: jest.fn() });
  const services = { databases, createId: () => crypto.randomUUID() };
  return { database: await openDatabase(services, crypto.randomUUID()), openStatements };
}

test("a stored record is read back", async () => {
  const { database } = await openAccount();
  const dog = buildDog({ name: "Rex" });

  createDog(database, dog);

  expect(getDog(database, dog.id)).toMatchObject({ name: "Rex" });
});

test("migrations, writes and reads leave no statement open", async () => {
  const { database, openStatements } = await openAccount();
  const dog = buildDog();

  createDog(database, dog);
  getDog(database, dog.id);

  expect(openStatements.size).toBe(0);
});

test("a statement that fails is finalized", async () => {
  const { database, openStatements } = await openAccount();

  expect(() => database.run(sql`release unknown_savepoint`)).toThrow();

  expect(openStatements.size).toBe(0);
});
