/* A browser has no system text size. Scale each size as far as the app lets a phone scale it. */
:root:root {
  --text-xs: calc(0.75rem * min(var(--text-scale, 1), 1.3));
  --text-sm: calc(0.875rem * var(--text-scale, 1));
  --text-base: calc(1rem * var(--text-scale, 1));
  --text-lg: calc(1.125rem * var(--text-scale, 1));
  --text-xl: calc(1.25rem * min(var(--text-scale, 1), 1.75));
  --text-2xl: calc(1.5rem * min(var(--text-scale, 1), 1.3));
  --text-3xl: calc(1.875rem * min(var(--text-scale, 1), 1.3));
  color-scheme: light dark;
}

.desk {
  display: flex;
  flex: 1;
  min-width: 0;
  height: 100dvh;
  font-family: Figtree-Regular, sans-serif;
}

.desk-phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

.desk-lock {
  position: absolute;
  inset: 0;
  z-index: 100;
  background: linear-gradient(#121b45, #693a7a);
  color: white;
  cursor: pointer;
}

@media (min-width: 800px) {
  .desk {
    align-items: center;
    justify-content: center;
    gap: 24px;
    padding: 16px;
    background: var(--default);
  }

  .desk-phone {
    flex: 0 0 410px;
    height: min(864px, 100%);
    border: 10px solid #111;
    border-radius: 36px;
    box-shadow: 0 20px 60px rgb(0 0 0 / 25%);
  }
}

/* heroui-native in a browser: a toast has a hidden twin, and a switch's thumb does not move. */
.toast__root.opacity-0 {
  visibility: hidden;
}

[role='switch'][aria-checked='true'] .switch__thumb {
  inset-inline-start: 18px !important;
}

/* The toasts' container fills the screen. Fabric flattens it, but in a browser it would receive every click. */
.pointer-events-box-none {
  pointer-events: none;
}

.toast__root {
  pointer-events: auto;
}
