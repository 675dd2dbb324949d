/* The colours are the app's own, and a test keeps the two alike. */
:root {
  color-scheme: light dark;
  --text: #11181c;
  --muted: #59636b;
  --sheet: #f2f4f7;
  --card: #ffffff;
  --border: #e1e5ea;
  --band: #e6f2ff;
  --primary: #0b5fc7;
  --onPrimary: #ffffff;
  --warning: #6f4a00;
  --warningSoft: #fff3d6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --text: #ecedee;
    --muted: #a3abb2;
    --sheet: #0f1214;
    --card: #1e2327;
    --border: #2c3338;
    --band: #0b2542;
    --primary: #6aaeff;
    --onPrimary: #08172b;
    --warning: #ffe08a;
    --warningSoft: #3a2f12;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--sheet);
  color: var(--text);
  font:
    1rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main {
  padding-inline: max(16px, 50% - 17rem);
}
header {
  padding-block: 32px 40px;
  background: var(--band);
}
main {
  display: grid;
  gap: 12px;
  margin-top: -16px;
  padding-block: 16px 32px;
  border-radius: 16px 16px 0 0;
  background: var(--sheet);
}
section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
}
h1 {
  margin-block: 8px 4px;
  font-size: 2rem;
  font-weight: 800;
}
h2 {
  font-size: 1.2rem;
  font-weight: 800;
}
ul {
  display: grid;
  gap: 8px;
  padding-inline-start: 1.25rem;
}
a {
  color: var(--primary);
}

.muted {
  color: var(--muted);
}
.notice {
  padding: 12px;
  border-radius: 12px;
  background: var(--warningSoft);
  color: var(--warning);
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;
}
.button {
  display: grid;
  flex: 1 1 auto;
  place-items: center;
  min-height: 50px;
  padding: 8px 12px;
  border-radius: 12px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.button:active {
  opacity: 0.65;
}
.primary {
  background: var(--primary);
  color: var(--onPrimary);
}
.secondary {
  border: 1px solid var(--border);
  color: var(--text);
}
