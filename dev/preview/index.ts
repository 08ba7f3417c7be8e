import { startControlPanel } from "./panel/startControlPanel";
import { startPhone } from "./phone/startPhone";

// The control panel shows the phone in an iframe, so that the app's window has a phone's size.
const isPhoneWindow = window.parent !== window || window.spoorlineFlow !== undefined;

if (isPhoneWindow) void startPhone();
else startControlPanel();
