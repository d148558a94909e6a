.selection > * {
  position: absolute;
  z-index: 20;
}

/* A drop that hangs from a corner of the selection, in a target large enough for a thumb. */
.handle {
  height: 44px;
  margin-left: -22px;
  touch-action: none;
  width: 44px;
}

.handle::after {
  background: var(--flame);
  border-radius: 0 50% 50%;
  content: '';
  height: 18px;
  left: 13px;
  position: absolute;
  top: 4px;
  transform: rotate(45deg);
  width: 18px;
}

.selection-menu {
  background: var(--raised);
  border: 1px solid var(--outline);
  border-radius: 999px;
  display: flex;
  left: 50%;
  padding: 0 6px;
  transform: translateX(-50%);
}

.selection-menu button {
  height: 44px;
  padding: 0 10px;
}
