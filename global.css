@layer theme, base;

@import 'tailwindcss/theme.css' layer(theme);
@import 'tailwindcss/preflight.css' layer(base);
@import 'uniwind';
@import 'heroui-native/styles';
/* Last and unlayered, so that a utility class overrides a component's own style. */
@import 'tailwindcss/utilities.css' source(none);

@source './src';
@source './dev';

@theme {
  --font-normal: 'Manrope_500Medium';
  --font-medium: 'Manrope_600SemiBold';
  --font-semibold: 'Manrope_700Bold';
  --font-bold: 'Manrope_800ExtraBold';

  --text-sm: 13px;
  --text-sm--line-height: 18px;
  --text-base: 16px;
  --text-base--line-height: 22px;
  --text-lg: 17px;
  --text-lg--line-height: 24px;
  --text-xl: 20px;
  --text-xl--line-height: 27px;
  --text-2xl: 26px;
  --text-2xl--line-height: 34px;
  --text-4xl: 40px;
  --text-4xl--line-height: 50px;
}

@theme inline static {
  --color-protein: #f43f5e;
  --color-carbs: #0ea5e9;
  --color-fat: #eab308;
}

@layer theme {
  :root {
    @variant light {
      --background: #f4f4f5;
      --foreground: #18181b;
      --surface: #ffffff;
      --surface-secondary: #e7e7ea;
      --overlay: #ffffff;
      --backdrop: rgba(0, 0, 0, 0.4);
      --muted: #63636c;
      --default: #e7e7ea;
      --accent: #0a6ad2;
      --accent-foreground: #ffffff;
      --success: #0b7a4b;
      --success-foreground: #ffffff;
      --warning: #9a5b00;
      --warning-foreground: #ffffff;
      --danger: #c2222b;
      --danger-foreground: #ffffff;
      --segment: #ffffff;
      --border: #e2e2e6;
      --separator: #e2e2e6;
      --surface-shadow: 0 0 0 0 transparent inset;
      --field-shadow: 0 0 0 0 transparent inset;
    }

    @variant dark {
      --background: #060607;
      --foreground: #fcfcfc;
      --surface: #18181b;
      --surface-secondary: #2a2a2f;
      --overlay: #18181b;
      --backdrop: rgba(0, 0, 0, 0.65);
      --muted: #9f9fa9;
      --default: #2a2a2f;
      --accent: #4da6ff;
      --accent-foreground: #04182e;
      --success: #4ade9a;
      --success-foreground: #04182e;
      --warning: #f5b544;
      --warning-foreground: #04182e;
      --danger: #ff7078;
      --danger-foreground: #2b0407;
      --segment: #18181b;
      --border: #2a2a2f;
      --separator: #2a2a2f;
      --surface-shadow: 0 0 0 0 transparent inset;
      --field-shadow: 0 0 0 0 transparent inset;
    }
  }
}
