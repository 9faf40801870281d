/* Colours, type, and what surrounds every page. */
:root {
  --ink: #101828;
  --muted: #54617d;
  --line: #e1e7ee;
  --edge: #8792a8;
  --field: #f4f4f4;
  --wash: #fafafb;
  --yellow: #f5d327;
  --plum: #7a1f5c;
  --plum-wash: #f6eaf2;
  --red: #b42318;
  --side: 264px;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #fff;
  color: var(--ink);
  font:
    0.9375rem/1.45 Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}
h2,
h3 {
  font-size: 1.125rem;
  font-weight: 700;
}
b {
  font-weight: 600;
}
a {
  color: var(--plum);
  text-underline-offset: 3px;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
small {
  display: block;
  font-size: 0.8125rem;
}
small,
.muted {
  color: var(--muted);
}
code {
  font-family: ui-monospace, Consolas, monospace;
  font-size: 0.875rem;
}
:focus-visible {
  outline: 3px solid var(--plum);
  outline-offset: 2px;
}
.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.9;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.unseen,
.skip:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
.skip {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 2;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}
.tight {
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.narrow {
  max-width: 560px;
}
.spread,
.buttons,
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.spread {
  justify-content: space-between;
}
.heading {
  gap: 16px;
  margin-bottom: 4px;
}
.heading p {
  margin-top: 4px;
}
.halves {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  align-items: start;
  gap: 20px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;
}
.brand b {
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.1;
}
.shell main {
  max-width: 1240px;
  padding: 36px 40px 56px;
}
.sections a {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 0 16px;
  border-radius: 24px;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}
.sections a:hover {
  background: var(--line);
}
.sections a[aria-current='page'] {
  background: var(--yellow);
}
.sections b {
  min-width: 22px;
  margin-left: auto;
  padding: 0 6px;
  border-radius: 11px;
  background: var(--plum);
  color: #fff;
  font-size: 0.75rem;
  line-height: 22px;
  text-align: center;
}
.me {
  display: grid;
  grid-template-columns: 100%;
  gap: 12px;
  padding: 16px;
  border-top: 1px solid var(--line);
}
.me .person b,
.me .person small {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.gate {
  display: grid;
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
}
.gate header {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 16px;
  padding: 24px;
  background: var(--plum);
  color: #fff;
}
.gate header small {
  color: inherit;
}
.gate header :focus-visible {
  outline-color: var(--yellow);
}
.gate main {
  width: min(448px, 100%);
  margin: 0 auto;
  padding: 32px 24px;
}
.tagline {
  display: none;
}

@media screen and (width >= 900px) {
  .shell {
    padding-left: var(--side);
  }
  .side,
  .me {
    position: fixed;
    bottom: 0;
    left: 0;
    width: var(--side);
  }
  .side {
    top: 0;
    padding: 32px 16px;
    border-right: 1px solid var(--line);
    background: var(--wash);
  }
  .side .brand {
    margin: 0 8px 28px;
  }
  .sections {
    display: grid;
    gap: 4px;
  }
  .gate {
    grid-template: 1fr / 5fr 6fr;
    align-items: center;
  }
  .gate header {
    align-self: stretch;
    padding: 48px 56px;
    background: var(--plum) url('trail.svg') center bottom 96px / 100% no-repeat;
  }
  .tagline {
    display: block;
    max-width: 12em;
    margin-bottom: 28vh;
    font-size: 2.5rem;
    font-weight: 700;
    line-height: 1.15;
    letter-spacing: -0.02em;
  }
}

@media screen and (width < 900px) {
  h1 {
    font-size: 1.5rem;
  }
  .shell {
    display: grid;
    grid-template: auto 1fr auto / 100%;
    min-height: 100dvh;
  }
  .shell main {
    padding: 20px 16px 32px;
  }
  .side {
    padding: 12px 16px 8px;
    border-bottom: 1px solid var(--line);
    background: var(--wash);
  }
  .sections {
    display: flex;
    margin: 8px -8px 0;
  }
  .sections a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    padding: 8px;
    border-radius: 16px;
    font-size: 0.75rem;
    text-align: center;
  }
  .sections b {
    position: absolute;
    top: 2px;
    left: calc(50% + 10px);
  }
}

@media print {
  .side,
  .me,
  .skip,
  .buttons,
  .banner,
  .filters {
    display: none !important;
  }
  .shell main {
    display: block;
    padding: 0;
  }
  .heading {
    margin-bottom: 16px;
  }
}
