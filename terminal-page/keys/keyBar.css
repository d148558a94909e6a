.key-bar {
  background: var(--surface);
  display: flex;
}

.key-bar.idle {
  opacity: 0.45;
  pointer-events: none;
}

.keys {
  display: grid;
  grid-auto-flow: column;
  grid-template-rows: 44px;
}

.keys.scrolling {
  flex: 1;
  grid-auto-columns: 46px;
  overflow-x: auto;
  scrollbar-width: none;
  touch-action: pan-x;
}

.keys.scrolling::-webkit-scrollbar {
  display: none;
}

.keys.pinned {
  background: var(--ground);
  border-left: 1px solid var(--line);
  grid-auto-columns: 48px;
}

/* The gap between keys is their border, so that a tap on it still counts. */
.keys button {
  background: var(--raised) padding-box;
  border: 2px solid transparent;
  border-width: 3px 2px;
  border-radius: 13px;
  font-size: 12px;
}

.keys.pinned button {
  background: none;
  color: var(--accent);
}

.keys button.symbol {
  font-size: 18px;
}

.keys button[aria-pressed='true'] {
  background-color: var(--flame);
  color: var(--onFlame);
}

.keys button.locked {
  text-decoration: underline;
}

/* An upright phone has two rows, with the arrows laid out as on a keyboard. */
@media (max-width: 480px) and (min-height: 220px) {
  .keys {
    grid-template-rows: 44px 44px;
  }

  /* The half key at the edge shows that there are more. */
  .keys.scrolling {
    grid-auto-columns: max(44px, 100% / 7.5);
  }

  .keys [aria-label='Left'] {
    grid-area: 2 / 3;
  }

  .keys [aria-label='Up'] {
    grid-area: 1 / 4;
  }

  .keys [aria-label='Down'] {
    grid-area: 2 / 4;
  }

  .keys [aria-label='Right'] {
    grid-area: 2 / 5;
  }
}
