import { MS_PER_HOUR } from "./time";

export const MIN_TRACK_LENGTH_M = 50;
export const MAX_RECORDING_MS = 6 * MS_PER_HOUR;
export const MAX_PATH_POINTS = 25_000;
export const MAX_OUTLINE_VERTICES = 64;
export const MAX_MARKERS = 500;
export const MAX_WALK_EVENTS = 500;

export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_DOG_NAME_LENGTH = 40;
export const MAX_BREED_LENGTH = 60;
export const MAX_TRACK_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 4000;

export const MAX_BLOOD_ML = 1000;
export const MAX_TARGET_AGE_H = 168;
export const MIN_LINE_LENGTH_M = 1;
export const MAX_LINE_LENGTH_M = 20;
export const DEFAULT_LINE_LENGTH_M = 8;
export const MIN_CORRIDOR_M = 5;
export const MAX_CORRIDOR_M = 50;
export const DEFAULT_CORRIDOR_M = 15;
export const MIN_VOICE_INTERVAL_M = 25;
export const MAX_VOICE_INTERVAL_M = 1000;
export const DEFAULT_VOICE_INTERVAL_M = 100;
