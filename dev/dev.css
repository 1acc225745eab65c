.dev-shell {
  display: flex;
  flex: 1;
  min-width: 0;
  font:
    14px system-ui,
    sans-serif;
}
.dev-phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
}
.dev-panel {
  display: none;
}

/* A wide window shows the app in a phone-sized frame beside the control panel. */
@media (min-width: 900px) {
  .dev-shell {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #8a948f;
  }
  .dev-phone {
    flex: none;
    box-sizing: border-box;
    width: 406px;
    height: min(860px, 96vh);
    border: 8px solid #10201b;
    border-radius: 40px;
  }
  .dev-panel {
    display: flex;
    flex-direction: column;
    gap: 10px;
    width: 400px;
    height: min(860px, 96vh);
    overflow-y: auto;
  }
}

.dev-panel details {
  padding: 12px 16px;
  border-radius: 14px;
  background: #fff;
  color: #10201b;
}
.dev-panel summary {
  font-weight: 700;
  cursor: pointer;
}
.dev-panel details > div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 10px;
}
.dev-panel label,
.dev-panel p,
.dev-panel li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: 100%;
  margin: 0;
}
.dev-panel ul {
  display: grid;
  gap: 4px;
  width: 100%;
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
}
.dev-panel button:not([role]),
.dev-panel select,
.dev-panel input,
.dev-panel textarea {
  padding: 6px 10px;
  border: 1px solid #76867f;
  border-radius: 8px;
  background: #f1f5f3;
  color: inherit;
  font: inherit;
}
.dev-panel button {
  cursor: pointer;
}

.system-scrim {
  position: absolute;
  inset: 0;
  z-index: 2;
  display: grid;
  place-items: center;
  background: #0006;
}
.system-card {
  overflow: hidden;
  border-radius: 16px;
  background: #f6f6f6;
  color: #111;
  box-shadow: 0 8px 28px #0005;
}
.system-card footer {
  display: flex;
  border-top: 1px solid #ccc;
}
.system-card button {
  flex: 1;
  padding: 12px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.system-card footer button {
  color: #0a5cd6;
  font-weight: 600;
}
.system-card footer .destructive {
  color: #c4150c;
}
.system-alert {
  width: 270px;
  padding-top: 18px;
  text-align: center;
}
.system-alert p,
.system-alert strong {
  display: block;
  margin: 4px 16px 12px;
}
.system-banner {
  position: absolute;
  inset: 10px 10px auto;
  z-index: 1;
}
.system-banner > button {
  width: 100%;
  text-align: left;
  white-space: pre-line;
}
.system-time {
  align-self: center;
  padding: 8px;
  border: 0;
  background: none;
  font:
    600 28px system-ui,
    sans-serif;
}

/* A phone draws no focus outline around a text input. */
.dev-phone input:focus,
.dev-phone textarea:focus {
  outline: none;
}

/* A phone applies `thumbColor` in both states; react-native-web draws a teal thumb when the switch is on. */
.dev-phone div:has(+ input[role='switch']) {
  background-color: #fff !important;
}
