import { registerRootComponent } from "expo";
import { defineTask } from "expo-task-manager";
import { createElement } from "react";

import { App } from "./App";
import { deviceServices } from "./lib/device/deviceServices";
import { createLocationTask, LOCATION_TASK_NAME } from "./lib/device/locationTask";

// At module scope, because the system can start the app for this task alone, with no view, and
// unregisters a task that is not defined by then.
defineTask(LOCATION_TASK_NAME, createLocationTask(deviceServices));

registerRootComponent(() => createElement(App, { services: deviceServices }));
