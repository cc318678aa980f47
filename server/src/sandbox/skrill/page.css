:root {
  color-scheme: light dark;
  --page: #f3f5f9;
  --card: #ffffff;
  --line: #d5d9e2;
  --text: #1a1a1a;
  --muted: #5c6370;
  --accent: #7a2a6b;
  --link: #7a2a6b;
  --error: #c4202b;
  --warning: #8a4300;
  --warning-tint: #fff3e2;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0d121e;
    --card: #151c2c;
    --line: #2a344b;
    --text: #f2f5fa;
    --muted: #a3adc2;
    --accent: #9c3d8a;
    --link: #eeb1e3;
    --error: #ff8a8f;
    --warning: #ffc47d;
    --warning-tint: #38280f;
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.35 system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}
header {
  padding: 10px 16px;
  background: var(--warning-tint);
  color: var(--warning);
  font-size: 14px;
  text-align: center;
}
main {
  display: grid;
  gap: 12px;
  max-width: 440px;
  margin: 0 auto;
  padding: 16px;
}
section {
  min-width: 0;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}
h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}
h1,
h2,
.muted {
  color: var(--muted);
  font-size: 14px;
  font-weight: 400;
}
h2 {
  font-weight: 600;
}
.amount {
  font-size: 34px;
  font-weight: 700;
}
.error {
  color: var(--error);
  font-size: 14px;
}
form {
  display: grid;
  gap: 12px;
  margin-top: 16px;
}
label {
  display: grid;
  gap: 4px;
  font-size: 14px;
  font-weight: 600;
}
input,
button,
.cancel {
  width: 100%;
  min-height: 48px;
  padding: 12px;
  border-radius: 8px;
  font: inherit;
  font-size: 16px;
}
input {
  border: 1px solid var(--muted);
  background: none;
  color: inherit;
  font-weight: 400;
}
button {
  border: 1px solid var(--accent);
  background: var(--accent);
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}
button.plain {
  border-color: var(--line);
  background: none;
  color: var(--link);
}
button:active,
a:active {
  opacity: 0.7;
}
a {
  color: var(--link);
  font-weight: 600;
  text-decoration: none;
}
.cancel {
  display: block;
  margin-bottom: -8px;
  text-align: center;
}
li {
  border-top: 1px solid var(--line);
  list-style: none;
}
li:first-child {
  border-top: 0;
}
li a {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
  min-height: 44px;
  padding: 4px 0;
  font-size: 14px;
}
