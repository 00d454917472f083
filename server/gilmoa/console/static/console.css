/* The colours and sizes are those of the app's theme in src/theme. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f6f6fb, #0b0c16);
  --surface: light-dark(#ffffff, #141626);
  --surface-inset: light-dark(#eeeef7, #1e2136);
  --outline: light-dark(#e3e4ee, #262a44);
  --on-surface: light-dark(#171a2e, #eef1f8);
  --on-surface-variant: light-dark(#596175, #a3adc2);
  --primary: #5457e6;
  --on-primary: #ffffff;
  --primary-text: light-dark(#4a4cd6, #9a9eff);
  --primary-container: light-dark(#ebebff, #23254d);
  --positive: light-dark(#047857, #34d399);
  --caution: light-dark(#a15c07, #fbbf24);
  --negative: light-dark(#c92a2a, #fb8585);
  --destructive: #c92a2a;
}

/* Text */
@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url(fonts/Pretendard-Regular.otf);
}
@font-face {
  font-family: Pretendard;
  font-weight: 600 700;
  font-display: swap;
  src: url(fonts/Pretendard-SemiBold.otf);
}
* {
  box-sizing: border-box;
  margin: 0;
}
html {
  scroll-padding-block: 96px;
}
body {
  background: var(--background);
  color: var(--on-surface);
  font:
    15px/1.45 Pretendard,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 26px;
  letter-spacing: -0.02em;
}
h2 {
  font-size: 18px;
}
a,
.accent,
strong,
label,
summary {
  font-weight: 600;
}
a,
.accent {
  color: var(--primary-text);
  text-decoration: none;
}
a:hover:not([class], nav a) {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}
.muted,
.hint {
  color: var(--on-surface-variant);
}
.hint,
.error {
  font-size: 13px;
}
.hint:empty {
  display: none;
}
.error {
  color: var(--negative);
  font-weight: 600;
}
.prose {
  white-space: pre-wrap;
}
.icon {
  width: 20px;
  height: 20px;
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Layout */
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.compact {
  gap: 8px;
}
.split,
.actions,
.media {
  display: flex;
  align-items: center;
  gap: 12px;
}
.split {
  justify-content: space-between;
}
.split,
.actions {
  flex-wrap: wrap;
}
.grow {
  flex: 1;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(180px, 1fr));
  gap: 16px;
}
.panes {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: 16px;
}
.sticky {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  background: var(--background);
}
.centered {
  max-width: 420px;
  margin: 14vh auto 0;
  padding: 20px;
}
.shell {
  display: grid;
  grid-template-columns: 232px minmax(0, 1fr);
  min-height: 100vh;
}
.shell > main {
  width: 100%;
  max-width: 1120px;
  margin: 0 auto;
  padding: 32px;
}

/* Navigation */
.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 32px 16px 20px;
  overflow-y: auto;
  background: var(--surface);
  border-right: 1px solid var(--outline);
}
.sidebar nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: var(--on-surface-variant);
}
.sidebar nav a:hover {
  color: var(--on-surface);
}
.sidebar nav a[aria-current] {
  background: var(--primary-container);
  color: var(--primary-text);
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 8px;
  color: var(--on-surface);
  font-size: 18px;
  font-weight: 700;
  white-space: nowrap;
}
.brand img {
  width: 32px;
  height: 32px;
}
.brand span {
  color: var(--primary-text);
  font-size: 13px;
}
.account {
  display: grid;
  margin-top: auto;
  padding: 0 8px;
}
.account button {
  margin-top: 12px;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: start;
  padding: 4px;
  border-radius: 24px;
  background: var(--surface-inset);
}
.tabs a {
  padding: 8px 20px;
  border-radius: 20px;
  color: var(--on-surface-variant);
}
.tabs a[aria-current] {
  background: var(--primary);
  color: var(--on-primary);
}

/* Cards */
.card {
  padding: 20px;
  border: 1px solid var(--outline);
  border-radius: 16px;
  background: var(--surface);
}
.reply {
  background: var(--primary-container);
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 20px;
  text-align: center;
}
.rows {
  padding-block: 4px;
  list-style: none;
}
.rows li {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 12px 0;
}
.rows li + li,
.facts div + div,
td {
  border-top: 1px solid var(--outline);
}
.rows .button {
  min-width: 144px;
}
.stats {
  display: flex;
  flex-wrap: wrap;
  gap: 16px 56px;
}
.stats dt {
  font-size: 13px;
}
.stats dd {
  font-size: 22px;
  font-weight: 700;
}
.facts div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  min-height: 44px;
}
dt {
  color: var(--on-surface-variant);
}
.calendar {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(116px, 1fr));
  gap: 8px;
}
.calendar .card {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  gap: 4px;
  padding: 12px;
  color: var(--on-surface);
}
.calendar strong {
  flex: 1;
}
.calendar a:hover {
  border-color: var(--primary-text);
}
.calendar .vacant {
  border-style: dashed;
  background: none;
}
.photo {
  display: block;
  width: 128px;
  height: 128px;
  border-radius: 12px;
  object-fit: cover;
}
summary {
  color: var(--negative);
  cursor: pointer;
}

/* Tables */
.table {
  padding: 4px 8px;
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 12px;
  text-align: left;
  white-space: nowrap;
}
th {
  color: var(--on-surface-variant);
  font-size: 13px;
  font-weight: 600;
}
td:first-child {
  min-width: 180px;
  white-space: normal;
}
.number {
  text-align: right;
}

/* Status */
.neutral {
  --tone: var(--on-surface-variant);
}
.positive {
  --tone: var(--positive);
}
.caution {
  --tone: var(--caution);
}
.negative {
  --tone: var(--negative);
}
.pill,
.tile,
.banner {
  background: color-mix(in srgb, var(--tone, var(--primary-text)) 9%, var(--surface));
  color: var(--tone, var(--primary-text));
  font-weight: 600;
}
.pill {
  display: inline-block;
  padding: 4px 12px;
  border-radius: 16px;
  font-size: 13px;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  object-fit: cover;
}
.banner {
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, var(--tone) 30%, transparent);
  border-radius: 12px;
}

/* Forms */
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

@media (width < 900px) {
  .shell {
    display: block;
  }
  .shell > main {
    padding: 20px;
  }
  .panes {
    grid-template-columns: minmax(0, 1fr);
  }
  .sidebar {
    position: static;
    gap: 12px;
    height: auto;
    padding: 16px;
  }
  .sidebar nav {
    display: flex;
    flex-wrap: wrap;
  }
  .rows li {
    flex-wrap: wrap;
  }
  .rows .grow {
    flex-basis: 60%;
  }
}
