import { drizzle } from "drizzle-orm/sql-js";
import type { Database as SqlJsDatabase, SqlJsStatic } from "sql.js";

import type { DatabaseService, KeyValueStorage } from "@/lib/services";

export interface DiskSnapshot {
  keyValues: Record<string, string>;
  databases: Record<string, Uint8Array>;
}

interface DiskOptions {
  sqlite: SqlJsStatic;
  snapshot: DiskSnapshot;
  isFull: () => boolean;
  onWrite: () => void;
}

const WRITE_STATEMENT = /^\s*(insert|update|delete|replace|create|alter|drop)\b/i;

/** sql.js reopens the connection to export it, which resets per-connection pragmas. */
function exportDatabase(connection: SqlJsDatabase): Uint8Array {
  const foreignKeys = connection.exec("PRAGMA foreign_keys")[0].values[0][0];
  const bytes = connection.export();
  connection.run(`PRAGMA foreign_keys = ${foreignKeys}`);
  return bytes;
}

/** The key-value storage and the SQLite files of one process, in memory. */
export class SimulatedDisk {
  private readonly keyValues: Map<string, string>;
  private readonly connections = new Map<string, SqlJsDatabase>();
  private readonly statementTexts = new Set<string>();

  constructor(private readonly options: DiskOptions) {
    this.keyValues = new Map(Object.entries(options.snapshot.keyValues));
    for (const [name, bytes] of Object.entries(options.snapshot.databases)) {
      this.connect(name, bytes);
    }
  }

  readonly keyValue: KeyValueStorage = {
    getItem: async (key) => this.keyValues.get(key) ?? null,
    setItem: async (key, value) => {
      this.beginWrite();
      this.keyValues.set(key, value);
    },
    removeItem: async (key) => {
      this.keyValues.delete(key);
      this.options.onWrite();
    },
  };

  readonly databases: DatabaseService = {
    open: async (name) => drizzle(this.connections.get(name) ?? this.connect(name)),
    remove: async (name) => {
      this.connections.get(name)?.close();
      this.connections.delete(name);
      this.options.onWrite();
    },
  };

  listDatabaseNames(): string[] {
    return [...this.connections.keys()];
  }

  /** The distinct SQL statements that this process has run. */
  listStatements(): string[] {
    return [...this.statementTexts];
  }

  createSnapshot(): DiskSnapshot {
    const entries = [...this.connections].map(([name, connection]) => [
      name,
      exportDatabase(connection),
    ]);
    return {
      keyValues: Object.fromEntries(this.keyValues),
      databases: Object.fromEntries(entries),
    };
  }

  private beginWrite(): void {
    if (this.options.isFull()) throw new Error("database or disk is full");
    this.options.onWrite();
  }

  private connect(name: string, bytes?: Uint8Array): SqlJsDatabase {
    const connection = new this.options.sqlite.Database(bytes?.slice());
    const prepare = connection.prepare.bind(connection);
    connection.prepare = (sql, params) => {
      this.statementTexts.add(sql);
      if (WRITE_STATEMENT.test(sql)) this.beginWrite();
      return prepare(sql, params);
    };
    this.connections.set(name, connection);
    return connection;
  }
}
