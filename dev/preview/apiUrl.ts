export const PREVIEW_API_URL = process.env.EXPO_PUBLIC_API_URL ?? "http://localhost:8000";
