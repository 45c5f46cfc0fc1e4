/* The D&D 5e theme's colours. This file applies before the bundle that defines them has loaded. */
:root {
  --background: #131116;
  --surface: #1d1a21;
  --border: #37323f;
  --text: #f3eee6;
  --text-muted: #aaa2b0;
  --accent: #e6b35c;
  --on-accent: #221604;
  --active-surface: #392f29;
}

html,
body,
#root {
  height: 100%;
  /* A horizontal swipe on a trackpad would otherwise navigate away from the app. */
  overscroll-behavior: none;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
}

#root {
  display: flex;
}

#status[open] {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: safe center;
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 24px;
  overflow: auto;
  border: 0;
  outline: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 'Status Text',
    system-ui,
    sans-serif;
  text-align: center;
}

.status-icon {
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: radial-gradient(circle, var(--active-surface), var(--surface) 70%);
  box-shadow: 0 0 160px 40px color-mix(in srgb, var(--accent) 12%, transparent);
}

.status-icon img {
  display: block;
  width: 120px;
  height: 120px;
}

#status-title {
  margin: 32px 0 12px;
  font:
    700 2rem/1.2 'Status Title',
    Georgia,
    serif;
}

#status-message {
  max-width: 26rem;
  margin: 0;
  color: var(--text-muted);
  text-wrap: balance;
}

#status-action {
  min-width: 200px;
  min-height: 52px;
  margin-top: 32px;
  padding: 0 24px;
  border: 0;
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}

#status-action:active {
  opacity: 0.7;
}

#status-action:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 3px;
}

#status[data-status='loading'] .status-progress {
  width: 144px;
  height: 4px;
  border-radius: 2px;
  background: linear-gradient(var(--accent) 0 0) center / 40% 100% no-repeat var(--border);
}

@media (prefers-reduced-motion: no-preference) {
  .status-progress {
    animation: slide-progress 1.2s ease-in-out infinite;
  }
}

@keyframes slide-progress {
  from {
    background-position-x: -70%;
  }

  to {
    background-position-x: 170%;
  }
}
