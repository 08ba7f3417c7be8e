import "./display.css";

/** Gives the window a phone's safe area, and draws the camera and the home bar that cause it. */
export function setUpDisplay(): void {
  document.documentElement.classList.add("phone-window");
  for (const className of ["phone-camera", "phone-home-bar"]) {
    document.body.append(Object.assign(document.createElement("div"), { className }));
  }
}

export function setTextScale(scale: number): void {
  document.documentElement.style.setProperty("--text-scale", String(scale));
}
