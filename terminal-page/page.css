@import '@xterm/xterm/css/xterm.css';
@import './keys/keyBar.css';
@import './touch/selection.css';

body {
  background: var(--ground);
  color-scheme: dark;
  display: flex;
  flex-direction: column;
  inset: 0;
  margin: 0;
  position: fixed;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
}

[hidden] {
  display: none !important;
}

button {
  background: none;
  border: 0;
  color: var(--text);
  font:
    600 15px ui-rounded,
    system-ui,
    sans-serif;
  margin: 0;
  padding: 0;
  white-space: nowrap;
}

button:active {
  opacity: 0.6;
}

.stage {
  flex: 1;
  overflow: hidden;
  position: relative;
}

/* Off to the side, a pane can still be measured, and xterm.js stops painting it. */
.pane {
  contain: strict;
  inset: 2px 0 2px 6px;
  position: absolute;
  touch-action: none;
  transform: translateX(-200%);
  visibility: hidden;
}

.pane.front {
  transform: none;
  visibility: visible;
}

.pane .xterm .xterm-viewport {
  background: none;
  overflow: hidden;
}

.pane .xterm-slider {
  clip-path: inset(0 3px 0 7px round 2px);
}
