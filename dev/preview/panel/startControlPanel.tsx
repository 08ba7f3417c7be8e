import { createRoot } from "react-dom/client";

import "./panel.css";
import { PreviewPage } from "./PreviewPage";

export function startControlPanel(): void {
  const container = Object.assign(document.createElement("div"), { className: "preview" });
  document.body.replaceChildren(container);
  createRoot(container).render(<PreviewPage />);
}
