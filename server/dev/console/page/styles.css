:root {
  color-scheme: light dark;
  --background: light-dark(#f4f4f5, #060607);
  --surface: light-dark(#ffffff, #18181b);
  --secondary: light-dark(#e7e7ea, #2a2a2f);
  --text: light-dark(#18181b, #fcfcfc);
  --muted: light-dark(#63636c, #9f9fa9);
  --accent: light-dark(#0a6ad2, #4da6ff);
  --on-accent: light-dark(#ffffff, #04182e);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 16px 24px;
  border-radius: 0 0 24px 24px;
  background: var(--surface);
}

h1 {
  font-size: 22px;
}

h2 {
  font-size: 16px;
  overflow-wrap: anywhere;
}

p {
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  gap: 16px;
  align-items: start;
  padding: 24px;
}

section {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 24px;
  background: var(--surface);
}

ol {
  display: flex;
  flex-direction: column-reverse;
  gap: 8px;
  max-height: 440px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

li {
  max-width: 88%;
  padding: 8px 14px;
  border-radius: 18px;
  overflow-wrap: anywhere;
}

small {
  display: block;
  font-size: 12px;
  font-weight: 600;
}

form,
.actions {
  display: flex;
  gap: 8px;
}

input,
button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 22px;
  font: inherit;
}

input {
  flex: 1;
  min-width: 0;
  background: var(--background);
}

button {
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.secondary,
.to-member {
  background: var(--secondary);
  color: var(--text);
}

.to-member {
  align-self: flex-start;
}

.from-member {
  align-self: flex-end;
  background: var(--accent);
  color: var(--on-accent);
}

.empty {
  grid-column: 1 / -1;
  padding: 64px 0;
  text-align: center;
}
