.panel {
  display: flex;
  flex: 0 1 460px;
  flex-direction: column;
  gap: 10px;
  height: min(864px, 100%);
  overflow-y: auto;
  color: var(--foreground);
  font-size: 14px;
}

.panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--surface);
}

.panel :is(h2, p, ul) {
  width: 100%;
}

.panel :is(h2, b) {
  font-family: Figtree-Bold, sans-serif;
  font-weight: normal;
}

.panel :is(p, time) {
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}

.panel label {
  display: flex;
  align-items: center;
  gap: 6px;
  margin-right: 6px;
}

.panel :is(button, select) {
  padding: 6px 10px;
  border-radius: 14px;
  background: var(--default);
  cursor: pointer;
}

.panel ul {
  display: grid;
  gap: 4px;
  max-height: 260px;
  overflow-y: auto;
}

.panel .panel-arrived {
  width: 100%;
  background: var(--accent-tint);
  text-align: left;
}
