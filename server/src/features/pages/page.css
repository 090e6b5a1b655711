:root {
  color-scheme: light dark;
  --background: #f5f7fa;
  --surface: #fff;
  --border: #e2e5ea;
  --text: #111;
  --link: #4f5c00;
  --accent: #dff23a;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000;
    --surface: #141414;
    --border: #2a2a2a;
    --text: #fff;
    --link: #dff23a;
  }
}

body {
  max-width: 34rem;
  margin: 0 auto;
  padding: 32px 24px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 2rem;
  line-height: 1.15;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.125rem;
}

a {
  color: var(--link);
}

footer {
  margin-top: 40px;
}

.brand {
  color: var(--link);
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.button,
.code {
  display: block;
  padding: 14px;
  font-weight: 700;
  text-align: center;
}

button {
  width: 100%;
  border: 0;
  font: inherit;
}

.button {
  border-radius: 28px;
  background: var(--accent);
  color: #111;
  text-decoration: none;
}

.code {
  margin: 0;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
  font-family: ui-monospace, monospace;
  font-size: 1.5rem;
  user-select: all;
}
