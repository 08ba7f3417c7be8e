import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomBytes } from "expo-crypto";
import { v4 as createUuid } from "uuid";

import type { Services } from "@/lib/services";

import { camera } from "./camera";
import { databases } from "./databases";
import { feedback } from "./feedback";
import { files, sharing } from "./files";
import { lifecycle, links } from "./lifecycle";
import { location } from "./location";
import { network } from "./network";
import { notifications } from "./notifications";
import { photos } from "./photos";
import { views } from "./views";

const UUID_BYTE_COUNT = 16;

export const deviceServices: Services = {
  clock: { now: () => Date.now() },
  // By itself uuid reads the global `crypto`, which Hermes lacks.
  createId: () => createUuid({ random: getRandomBytes(UUID_BYTE_COUNT) }),
  keyValue: AsyncStorage,
  location,
  databases,
  network,
  lifecycle,
  feedback,
  notifications,
  links,
  files,
  sharing,
  photos,
  camera,
  views,
};
