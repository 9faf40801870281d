/* Cards, tables and messages. */
.card {
  padding: 24px;
  border: 1px solid var(--line);
  border-radius: 24px;
}
.flush {
  padding: 0;
  overflow-x: auto;
}
.rows:not(.card) {
  margin-top: 14px;
}
.rows > * {
  padding: 14px 0;
  border-top: 1px solid var(--line);
}
.rows > :last-child {
  padding-bottom: 0;
}
.guide div {
  display: grid;
  grid-template-columns: 8.5em 1fr;
  gap: 12px;
  padding: 9px 0;
  font-size: 0.875rem;
}
.guide dt {
  font-weight: 600;
}
.onward {
  min-height: 48px;
  font-weight: 500;
  text-decoration: none;
}

.good {
  background: #dcfce7;
  color: #166534;
}
.warn {
  background: #fef3c7;
  color: #854d0e;
}
.bad {
  background: #fee4e2;
  color: var(--red);
}
.off {
  background: #eef1f5;
  color: var(--muted);
}
.banner {
  display: flex;
  gap: 12px;
  padding: 14px 20px;
  border-radius: 16px;
}
.banner a {
  color: inherit;
  font-weight: 600;
}
.chip {
  display: inline-flex;
  align-items: center;
  gap: 5px;
  padding: 3px 10px 3px 7px;
  border-radius: 14px;
  font-size: 0.8125rem;
  font-weight: 500;
  white-space: nowrap;
}
.chip .icon {
  width: 16px;
  height: 16px;
}

.person {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  color: inherit;
  overflow-wrap: anywhere;
  text-decoration: none;
}
.person:hover b {
  color: var(--plum);
  text-decoration: underline;
}
.avatar,
.emblem {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--plum-wash);
  color: var(--plum);
  font-size: 0.8125rem;
  font-weight: 700;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 56px 24px;
  text-align: center;
}
.empty p {
  max-width: 34em;
}
.emblem {
  width: 88px;
  height: 88px;
  margin-bottom: 8px;
  box-shadow: 34px -30px 0 -30px var(--yellow);
}
.emblem .icon {
  width: 40px;
  height: 40px;
  stroke-width: 1.5;
}
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 12px;
}
.tiles .card {
  display: grid;
  align-content: space-between;
  padding: 16px 20px;
}
.tiles dt {
  color: var(--muted);
}
.tiles dd {
  font-size: 1.75rem;
  font-weight: 700;
}

table {
  width: 100%;
  border-collapse: collapse;
}
.flush h2 {
  position: sticky;
  left: 0;
  padding: 18px 20px 12px;
}
th,
td {
  padding: 10px 20px;
  text-align: left;
}
th {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 500;
}
thead {
  background: var(--wash);
}
tbody tr {
  border-top: 1px solid var(--line);
}
.people tbody tr:hover {
  background: var(--wash);
}
.people td {
  padding-block: 6px;
}
.people td + td {
  white-space: nowrap;
}
.people :is(th, td):not(:first-child) {
  padding-left: 0;
}
.sample :is(th, td) {
  padding-right: 0;
  font-size: 0.8125rem;
  white-space: nowrap;
}
.sample :is(th, td):last-child {
  padding-right: 20px;
}
.remarks td {
  vertical-align: baseline;
}
.remarks td:nth-child(-n + 2) {
  font-weight: 600;
  white-space: nowrap;
}
.remarks code {
  display: inline-block;
  max-width: 16rem;
}

.trail > li {
  display: flex;
  gap: 4px 20px;
}
.trail > :first-child {
  padding-top: 0;
  border: 0;
}
.trail time {
  width: 7em;
  font-variant-numeric: tabular-nums;
}
.trail .actor {
  color: inherit;
  font-weight: 600;
  text-decoration-color: var(--edge);
}
.trail summary {
  width: fit-content;
  padding: 3px 0;
  color: var(--muted);
  font-size: 0.8125rem;
  cursor: pointer;
}
.changes {
  max-width: 820px;
  margin-top: 4px;
  border-radius: 12px;
  background: var(--wash);
  font-size: 0.875rem;
  table-layout: fixed;
}
.changes thead {
  background: none;
}
.changes :is(th, td) {
  padding: 6px 12px;
  vertical-align: baseline;
  white-space: pre-line;
}
.changes th:first-child {
  width: 30%;
}

.slips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(300px, 100%), 1fr));
  gap: 12px;
}
.slip {
  display: grid;
  gap: 8px;
  padding: 18px 20px;
  border: 1px dashed var(--edge);
  border-radius: 16px;
  overflow-wrap: anywhere;
  break-inside: avoid;
}
.slip dt {
  margin-top: 4px;
  color: var(--muted);
  font-size: 0.8125rem;
}
.password {
  color: var(--plum);
  font-size: 1.375rem;
  font-weight: 700;
  user-select: all;
}

@media screen and (width < 700px) {
  .card:not(.flush, .empty) {
    padding: 18px 16px;
  }
  :is(.people, .remarks) thead {
    display: none;
  }
  :is(.people, .remarks) tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 2px 12px;
    padding: 10px 16px 12px;
  }
  :is(.people, .remarks) td {
    padding: 0;
  }
  .people tr:first-child {
    border: 0;
  }
  .people td:first-child,
  .remarks td:nth-child(n + 3) {
    width: 100%;
  }
  .people td + td {
    font-size: 0.8125rem;
  }
  .people td:last-child {
    margin-left: auto;
  }
  [data-label]::before {
    content: attr(data-label) ' ';
  }
  .guide div {
    grid-template-columns: 100%;
    gap: 0;
  }
  .trail > li {
    flex-direction: column;
  }
  .trail time {
    width: auto;
    color: var(--muted);
    font-size: 0.8125rem;
  }
  .trail time small {
    display: inline;
  }
  .trail summary {
    padding: 10px 0;
  }
  .changes :is(th, td) {
    padding-inline: 8px;
  }
}
