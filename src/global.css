@import "tailwindcss";
@import "uniwind";

@theme {
  --radius-tile: 12px;
  --radius-control: 14px;
  --radius-surface: 16px;
  --radius-artwork: 20px;

  /* Android selects a bundled weight by family name, so each weight is a family. */
  --font-inter: "Inter_400Regular";
  --font-inter-medium: "Inter_500Medium";
  --font-inter-semibold: "Inter_600SemiBold";
  --font-inter-bold: "Inter_700Bold";

  /* Content drawn over the night sky has the same colors in both themes. */
  --color-night: #060b18;
  --color-night-foreground: #f2f6fc;
  --color-night-muted: #b4c1d6;
  --color-night-border: #26365a;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #f6f8fc;
      --color-surface: #ffffff;
      --color-raised: #ffffff;
      --color-foreground: #0b1324;
      --color-muted-foreground: #566580;
      --color-muted: #eaf0f8;
      --color-border: #dde5f0;
      --color-primary: #1f5fdb;
      --color-primary-foreground: #ffffff;
      --color-primary-soft: #e4ecfb;
      --color-success: #137a46;
      --color-success-soft: #e8f5ee;
      --color-destructive: #c62f2a;
      --color-destructive-soft: #fcedec;
      --color-warning: #a85a00;
      --color-warning-soft: #fff5e5;
    }

    @variant dark {
      --color-background: #060b18;
      --color-surface: #0e1628;
      --color-raised: #2a3a5c;
      --color-foreground: #f2f6fc;
      --color-muted-foreground: #93a2bb;
      --color-muted: #18233a;
      --color-border: #1f2c46;
      --color-primary: #6aa1ff;
      --color-primary-foreground: #06122b;
      --color-primary-soft: #192742;
      --color-success: #43cf8b;
      --color-success-soft: #12292f;
      --color-destructive: #ff7b72;
      --color-destructive-soft: #271e2d;
      --color-warning: #ffb84d;
      --color-warning-soft: #26211f;
    }
  }
}
