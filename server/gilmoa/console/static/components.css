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
@media (width < 900px) {
  .rows li {
    flex-wrap: wrap;
  }
  .rows .grow {
    flex-basis: 60%;
  }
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
