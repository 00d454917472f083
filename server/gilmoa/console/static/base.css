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
