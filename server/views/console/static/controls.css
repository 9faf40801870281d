/* Buttons, fields and tabs. */
.button,
.round {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  border-radius: 25px;
  color: var(--ink);
  text-decoration: none;
  cursor: pointer;
}
.button {
  padding: 4px 22px;
  border: 1px solid var(--edge);
  background: #fff;
  font: inherit;
  font-weight: 600;
}
.round {
  width: 50px;
  background: var(--field);
}
.button:hover {
  background: var(--field);
}
.round:hover {
  background: var(--line);
}
.button:active,
.round:active,
[aria-busy] .button {
  opacity: 0.7;
}
[aria-busy] .button {
  cursor: progress;
}
.button.quiet {
  padding: 0 14px;
  border-color: transparent;
  background: none;
}
.button.danger {
  --fill: var(--red);
  color: var(--red);
}
.button.primary {
  border-color: transparent;
  background: var(--fill, var(--ink));
  color: #fff;
}
.button.primary:hover {
  box-shadow: inset 0 0 0 30px #ffffff1f;
}

.field {
  display: grid;
  grid-template-columns: 100%;
  align-content: start;
  gap: 6px;
}
.field label {
  color: var(--muted);
  font-size: 0.875rem;
  line-height: 20px;
}
.field input,
.field select {
  height: 50px;
  padding: 0 18px;
  border: 1px solid var(--line);
  border-radius: 25px;
  background: var(--field);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  text-overflow: ellipsis;
}
.field select {
  padding-right: 40px;
  background: var(--field) url('chevron.svg') right 14px center / 20px no-repeat;
  appearance: none;
}
.field ::placeholder {
  color: var(--muted);
  font-size: 0.875rem;
}
.field small {
  padding: 0 18px;
}
.field .error {
  color: var(--red);
}
.field input[type='file'] {
  height: auto;
  padding: 40px 20px;
  border: 2px dashed var(--edge);
  background: var(--wash);
  cursor: pointer;
}
.field ::file-selector-button {
  height: 48px;
  margin-right: 14px;
  padding: 0 20px;
  border: 0;
  border-radius: 24px;
  background: var(--yellow);
  color: inherit;
  font: inherit;
  font-weight: 600;
}
.field :is(input, select)[aria-invalid] {
  border-color: var(--red);
  background-color: #fff;
}
.check {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  cursor: pointer;
}
.check input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--plum);
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
}
.filters .field {
  flex: 1 1 150px;
  min-width: 0;
}
.filters .field:first-child {
  flex: 2 1 280px;
}
.filters .button {
  margin-top: 26px;
}
.pager {
  justify-content: end;
}

.tabs {
  display: flex;
  align-self: start;
  border-radius: 24px;
  background: var(--field);
}
.tabs a {
  position: relative;
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 0 18px;
  border-radius: 24px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
}
.tabs a[aria-current='true'] {
  background: var(--plum-wash);
  box-shadow: inset 0 0 0 1px var(--plum);
  color: var(--plum);
}

[popover] {
  width: min(480px, 100% - 32px);
  margin: auto;
  color: inherit;
  box-shadow: 0 24px 64px #10182833;
}
[popover]::backdrop {
  background: #10182880;
}

progress {
  width: 100%;
  height: 14px;
  overflow: hidden;
  border: 0;
  border-radius: 7px;
  background: var(--line);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: var(--line);
}
progress::-webkit-progress-value {
  background: var(--plum);
}
progress::-moz-progress-bar {
  background: var(--plum);
}

@media screen and (width < 500px) {
  .buttons .button {
    flex-grow: 1;
  }
  .filters .field:has([type='search']) {
    flex-basis: 100%;
  }
  .filters .button {
    flex-grow: 1;
  }
  .filters:has([type='date']) .button {
    margin-top: 0;
  }
}
