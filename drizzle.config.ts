import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  schema: ["./client/lib/storage/schema.ts", "./client/lib/storage/*Schema.ts"],
  out: "./client/lib/storage/migrations",
});
