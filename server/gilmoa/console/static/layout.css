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
}
