.icon {
  flex: none;
  width: 20px;
  height: 20px;
}

.emblem {
  display: grid;
  place-items: center;
  align-self: center;
  width: 72px;
  height: 72px;
  margin: 8px 0 6px;
  border: 1px solid var(--accent);
  border-radius: 50%;
  background: radial-gradient(var(--activeSurface), var(--surface));
  box-shadow: 0 0 28px color-mix(in srgb, var(--accent) 22%, transparent);
  color: var(--accent);
}

.emblem .icon {
  width: 32px;
  height: 32px;
}

.card {
  padding: 10px 14px;
  border: 1px solid transparent;
  border-radius: var(--borderRadius);
  background: var(--surface);
}

.list {
  display: grid;
  gap: 6px;
  overflow-y: auto;
  list-style: none;
  text-align: left;
}

.primary-button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  background: var(--accent);
  color: var(--onAccent);
}

.primary-button:disabled {
  background: var(--surfaceRaised);
  color: var(--textMuted);
  cursor: default;
}

.text-button {
  min-width: 112px;
  background: var(--surfaceRaised);
  color: var(--text);
}

.status {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: 8px;
  min-height: 230px;
  text-align: center;
}

.status > p {
  margin-bottom: 8px;
  color: var(--textMuted);
  text-wrap: balance;
}

.statistics {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 6px;
  margin-bottom: 4px;
}

.statistics dt {
  color: var(--textMuted);
  font-size: 13px;
}

.statistics dd {
  font-size: 24px;
  font-weight: 600;
}

/* A browser limits a popup to a height of 600 px. */
.game {
  display: flex;
  flex-direction: column;
  gap: 10px;
  max-height: 480px;
}

.toolbar {
  display: flex;
  gap: 6px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  cursor: pointer;
}

.row:hover {
  background: var(--surfaceRaised);
}

.row:has(:checked) {
  border-color: var(--accent);
  background: var(--activeSurface);
}

.row:has(:disabled) {
  border-color: var(--border);
  background: none;
  color: var(--textMuted);
  cursor: default;
}

.row-text {
  flex: 1;
}

.tag {
  flex: none;
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--surfaceRaised);
  color: var(--accent);
  font-size: 12px;
  font-weight: 600;
}

.no-match {
  padding: 16px 0 24px;
  color: var(--textMuted);
  text-align: center;
}

.notices {
  display: grid;
  flex: none;
  gap: 6px;
  max-height: 140px;
  overflow-y: auto;
}

.tag:empty,
.notices:empty {
  display: none;
}

.notice {
  display: flex;
  gap: 10px;
  padding: 10px 14px;
  border-radius: var(--borderRadius);
  background: color-mix(in srgb, currentColor 12%, transparent);
  font-size: 14px;
  text-align: left;
}

.success {
  color: var(--success);
}

.danger {
  color: var(--danger);
}

@media (prefers-reduced-motion: no-preference) {
  .loading .icon {
    animation: spin 1s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
