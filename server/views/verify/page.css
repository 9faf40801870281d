* {
  box-sizing: border-box;
  margin: 0;
}
html {
  --ink: #101828;
  --muted: #54617d;
  --line: #e1e7ee;
  --plum: #7a1f5c;
  --tone: var(--plum);
  --wash: #f6eaf2;
}
body {
  background: #fff;
  color: var(--ink);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
main,
footer {
  padding: 16px max(16px, 50% - 284px);
}
header {
  background: var(--plum);
  border-bottom: 4px solid #f5d327;
  color: #fff;
}
header p,
dt,
li,
label,
footer {
  font-size: 0.8125rem;
}
dt,
li,
label,
footer {
  color: var(--muted);
}
footer {
  text-align: center;
}
.passed {
  --tone: #166534;
  --wash: #dcfce7;
}
.held {
  --tone: #854d0e;
  --wash: #fef3c7;
}
.unknown {
  --tone: #b42318;
  --wash: #fee4e2;
}
.verdict {
  display: grid;
  grid-template-columns: 48px 1fr;
  gap: 14px;
  align-items: center;
  margin-bottom: 24px;
  padding: 20px;
  border-radius: 24px;
  background: var(--wash);
}
.verdict svg {
  padding: 8px;
  border-radius: 50%;
  background: var(--tone);
  fill: none;
  stroke: #fff;
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.verdict span,
li b {
  display: block;
}
.verdict p {
  display: grid;
  gap: 4px;
  grid-column: span 2;
  font-size: 0.875rem;
}
h1 {
  color: var(--tone);
  font-size: 1.0625rem;
  line-height: 1.3;
}
h1 :first-child {
  font-size: 1.5rem;
}
h2 {
  margin: 24px 0 8px;
  font-size: 0.9375rem;
}
dl,
ol {
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
  list-style: none;
}
dd,
li b {
  color: var(--ink);
  font-size: 1rem;
  font-weight: 600;
}
dd + dt {
  margin-top: 10px;
  padding-top: 10px;
  border-top: 1px solid var(--line);
}
li {
  position: relative;
  margin-left: 6px;
  padding: 0 0 16px 20px;
  border-left: 2px solid var(--line);
}
li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
li::before {
  content: '';
  position: absolute;
  top: 0;
  left: -9px;
  width: 16px;
  height: 16px;
  border: 3px solid var(--wash);
  border-radius: 50%;
  background: var(--tone);
}
input,
button {
  width: 100%;
  min-height: 50px;
  margin: 6px 0;
  padding: 0 18px;
  border: 1px solid var(--muted);
  border-radius: 25px;
  background: #f4f4f4;
  color: inherit;
  font: inherit;
}
button {
  border: 0;
  background: var(--ink);
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.8;
}
:focus-visible {
  outline: 3px solid var(--plum);
  outline-offset: 2px;
}
header,
h2,
dl,
ol {
  word-break: keep-all;
}
dd.serial,
input:not(:focus) {
  font-size: 0.8125rem;
}
