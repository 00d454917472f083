button,
.button {
  min-height: 44px;
  padding: 11px 20px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-align: center;
  white-space: nowrap;
  cursor: pointer;
}
button:hover,
.button:hover {
  opacity: 0.9;
}
button:active,
.button:active {
  opacity: 0.75;
}
.secondary {
  background: var(--primary-container);
  color: var(--primary-text);
}
.destructive {
  background: var(--destructive);
}
button + a {
  padding: 12px 4px;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid color-mix(in srgb, var(--on-surface-variant) 45%, transparent);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
}
textarea {
  resize: vertical;
}
.field [aria-invalid] {
  border-color: var(--negative);
  outline-color: var(--negative);
}
::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primary-container);
  color: var(--primary-text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.option,
.choice {
  display: flex;
  align-items: center;
  gap: 8px;
}
.choice {
  min-height: 32px;
  cursor: pointer;
  overflow-wrap: normal;
}
.choice input {
  flex: none;
  width: 18px;
  height: 18px;
  accent-color: var(--primary);
}
.option:has(:checked) > input:not([aria-invalid]) {
  border-color: var(--positive);
  color: var(--positive);
  font-weight: 600;
}
