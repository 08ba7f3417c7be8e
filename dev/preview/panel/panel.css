.preview {
  --green: #1b3a27;
  display: flex;
  gap: 32px;
  justify-content: center;
  align-items: flex-start;
  box-sizing: border-box;
  height: 100%;
  padding: 20px 32px;
  overflow: auto;
  background: #e9ece7;
  color: #1a1a1a;
  font:
    13px/1.4 system-ui,
    sans-serif;

  .phone-frame {
    position: sticky;
    top: 0;
    flex: none;
    border: 10px solid #101312;
    border-radius: 48px;
    overflow: hidden;
    background: #101312;
    box-shadow: 0 16px 40px rgb(0 0 0 / 25%);
  }

  iframe {
    display: block;
    max-height: calc(100vh - 60px);
    border: 0;
  }

  .screen-off {
    position: absolute;
    inset: 0;
    border: 0;
    border-radius: 0;
    background: black;
    color: #9ba1a6;
  }

  .panel {
    flex: 0 1 720px;
    min-width: 340px;
  }

  .sections {
    columns: 340px;
    column-gap: 16px;
  }

  h1 {
    margin: 0 0 12px;
    color: var(--green);
    font-size: 20px;
  }

  h2 {
    margin: 0;
    color: #555;
    font-size: 11px;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }

  p {
    margin: 0;
    color: #555;
    overflow-wrap: anywhere;
  }

  [role="alert"] {
    color: #b3261e;
  }

  section {
    display: grid;
    gap: 8px;
    margin-bottom: 16px;
    padding: 16px;
    border-radius: 14px;
    background: white;
    break-inside: avoid;
  }

  .row,
  .actions {
    display: flex;
    gap: 6px;
    align-items: center;
    min-height: 24px;
  }

  .row > span:first-child,
  progress {
    flex: 1;
    overflow-wrap: anywhere;
  }

  .actions {
    flex-wrap: wrap;
  }

  input,
  progress {
    accent-color: var(--green);
  }

  input[type="file"] {
    position: absolute;
    width: 1px;
    opacity: 0;
  }

  input[type="text"],
  section button,
  .button {
    padding: 5px 10px;
    border: 1px solid #d5d9d3;
    border-radius: 8px;
    background: #f6f7f5;
    font: inherit;
  }

  button,
  .button {
    cursor: pointer;
  }

  .button:focus-within {
    outline: 2px solid var(--green);
  }

  .choice {
    display: flex;
    gap: 2px;
  }

  button.primary,
  button[aria-pressed="true"] {
    border-color: var(--green);
    background: var(--green);
    color: white;
  }

  button:disabled {
    opacity: 0.5;
    cursor: default;
  }

  code {
    font-size: 16px;
    font-weight: 700;
    user-select: all;
  }
}
