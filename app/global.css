@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'uniwind';
@import 'heroui-native/styles';
/* Last and in no layer, so that a utility class overrides a component's own style. */
@import 'tailwindcss/utilities.css' source(none);

@source './src';
@source '../node_modules/heroui-native/lib';

@theme {
  --font-normal: 'Figtree-Regular';
  --font-medium: 'Figtree-Medium';
  --font-semibold: 'Figtree-SemiBold';
  --font-bold: 'Figtree-Bold';
  --field-radius: 1rem;
  --field-border-width: 1px;
}

/* Solid tints in place of the library's translucent ones, so that contrast holds on page and card alike. */
@theme inline static {
  --color-default-hover: var(--border);
  --color-accent-soft: var(--accent-tint);
  --color-accent-soft-foreground: var(--accent-ink);
  --color-danger-soft: var(--danger-tint);
  --color-danger-soft-foreground: var(--danger-ink);
  --color-warning-soft: var(--warning-tint);
  --color-warning-soft-foreground: var(--warning-ink);
  --color-success-soft: var(--success-tint);
  --color-success-soft-foreground: var(--success-ink);
}

@layer theme {
  :root {
    @variant light {
      --background: #f5f3f0;
      --foreground: #1d1915;
      --surface: #ffffff;
      --surface-secondary: #f5f3f0;
      --overlay: #ffffff;
      --backdrop: rgba(20, 12, 4, 0.5);
      --muted: #655c54;
      --default: #ebe7e2;
      --default-foreground: #1d1915;
      --border: #e4dfd9;
      --separator: #e4dfd9;
      --field-background: #ffffff;
      --field-border: #948a81;
      --accent: #fb9d4b;
      --accent-foreground: #2a1400;
      --accent-tint: #feecdb;
      --accent-ink: #964000;
      --danger: #c4161c;
      --danger-foreground: #ffffff;
      --danger-tint: #fde5e3;
      --danger-ink: #a31016;
      --warning: #f0a800;
      --warning-tint: #fdf1cd;
      --warning-ink: #714e00;
      --success: #3c9c2c;
      --success-tint: #e2f4dc;
      --success-ink: #23641a;
    }

    @variant dark {
      --background: #090807;
      --foreground: #fbf9f6;
      --surface: #1b1917;
      --surface-secondary: #262320;
      --overlay: #1f1c1a;
      --backdrop: rgba(0, 0, 0, 0.65);
      --muted: #b0a79e;
      --default: #302c28;
      --default-foreground: #fbf9f6;
      --border: #35302c;
      --separator: #35302c;
      --field-background: #1b1917;
      --field-border: #786f67;
      --accent: #ffab60;
      --accent-foreground: #2a1400;
      --accent-tint: #3b2715;
      --accent-ink: #ffbb7d;
      --danger: #ff7a73;
      --danger-foreground: #2e0504;
      --danger-tint: #3f1a18;
      --danger-ink: #ffa39d;
      --warning: #f7c53d;
      --warning-tint: #372c0e;
      --warning-ink: #f7d470;
      --success: #6ccb57;
      --success-tint: #1c3117;
      --success-ink: #98df88;
    }
  }
}

/* A toast appears over the header, which has the same background colour. */
.toast__root {
  border-width: 1px;
  border-color: var(--color-field-border);
}
